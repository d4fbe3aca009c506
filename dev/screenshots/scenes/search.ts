import type { Scene, SceneContext } from '../scene';

const path = 'search';

async function typeQuery({ page, fill, t }: SceneContext, text: string) {
  await fill(t('common.search'), text);
  await page.getByText(t('search.suggestions')).waitFor({ state: 'detached' });
}

function createQueryScene(name: string, text: string): Scene {
  return { name, path, act: context => typeQuery(context, text) };
}

export const scenes: Scene[] = [
  { name: 'search-suggestions', path },
  {
    name: 'search-recent',
    path,
    async act({ page, fill, t }) {
      for (const text of ['mayer doa', 'দাঁতের ডাক্তার', 'hajiganj pharmacy']) {
        await fill(t('common.search'), text);
        await page.keyboard.press('Enter');
      }
      await fill(t('common.search'), '');
      await page.getByText(t('search.recent')).waitFor();
    },
  },
  createQueryScene('search-listings', 'mayer doa'),
  createQueryScene('search-category', 'daktar'),
  createQueryScene('search-feature', 'launch'),
  createQueryScene('search-contacts', 'thana'),
  createQueryScene('search-places', 'mosjid'),
  createQueryScene('search-closest', 'mayer doa tailors'),
  createQueryScene('search-no-results', 'helicopter'),
  {
    ...createQueryScene('search-filtered-out', 'biriyani'),
    path: 'search?categoryId=doctor',
  },
  {
    name: 'search-category-filter',
    path,
    act: ({ page, t }) =>
      page
        .getByRole('button', { name: t('services.title') })
        .last()
        .click(),
  },
  { ...createQueryScene('search-offline', 'pharmacy'), network: 'offline' },
  { ...createQueryScene('search-loading', 'pharmacy'), network: 'stalled' },
  { ...createQueryScene('search-error', 'fire'), network: 'unreachable' },
];
