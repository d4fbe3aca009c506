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
  { name: 'suggestions', path },
  {
    name: 'recent',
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
  createQueryScene('listings', 'mayer doa'),
  createQueryScene('category', 'daktar'),
  createQueryScene('feature', 'launch'),
  createQueryScene('contacts', 'thana'),
  createQueryScene('places', 'mosjid'),
  createQueryScene('closest', 'mayer doa tailors'),
  createQueryScene('no-results', 'helicopter'),
  {
    ...createQueryScene('filtered-out', 'biriyani'),
    path: 'search?categoryId=doctor',
  },
  {
    name: 'category-filter',
    path,
    act: ({ page, t }) =>
      page
        .getByRole('button', { name: t('services.title') })
        .last()
        .click(),
  },
  { ...createQueryScene('loading', 'pharmacy'), network: 'stalled' },
  { ...createQueryScene('error', 'fire'), network: 'unreachable' },
];
