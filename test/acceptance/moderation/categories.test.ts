import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { readRecord, readRecords } from '../../fixtures/documents';
import { createModerator } from '../../fixtures/moderation';
import { renderApp, renderApps } from '../../support/renderApp';

const EDITOR_LINK = 'moderation/categories/edit';

it('acceptance 1: a guest on Home sees the category that a moderator adds to an empty app', async () => {
  const [moderatorApp, guestApp] = await renderApps(
    { user: await createModerator(), link: 'moderation' },
    {},
  );

  await moderatorApp.press(/Categories/);
  await moderatorApp.press('Add category');
  await moderatorApp.fill('Name', 'Plumber');
  await moderatorApp.press('Save');

  expect(
    await guestApp.findByRole('button', { name: 'Plumber' }),
  ).toBeOnTheScreen();
});

it('keeps the form after a lost response and saves one category on retry', async () => {
  const app = await renderApp({
    user: await createModerator(),
    link: EDITOR_LINK,
  });
  await app.fill('Name', 'Plumber');
  app.dropNextCallableResponse();
  await app.press('Save');

  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('categories')).toMatchObject([{ name: 'Plumber' }]);
});

describe('deleting a category', () => {
  async function deletePlumberCategory() {
    await loadStarterCategories();
    const app = await renderApp({
      user: await createModerator(),
      link: `${EDITOR_LINK}?recordId=plumber`,
    });
    await app.press('Delete');
    await app.press('Yes, delete');
    return app;
  }

  it('deletes an empty category after confirmation', async () => {
    const app = await deletePlumberCategory();

    await app.findByText('Deleted');
    expect(await readRecord('categories/plumber')).toBeNull();
  });

  it('explains that a category with listings cannot be deleted', async () => {
    await createListing({ categoryId: 'plumber' });

    const app = await deletePlumberCategory();

    expect(
      await app.findByText(/This category has listings/),
    ).toBeOnTheScreen();
  });
});
