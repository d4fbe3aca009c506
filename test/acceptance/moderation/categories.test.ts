import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import {
  createListing,
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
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

it('gives a new category the kind of the parent that is chosen', async () => {
  await saveReferenceRecords(
    'categories',
    STARTER_CATEGORIES.filter(({ id }) => id === 'doctor'),
  );
  const app = await renderApp({
    user: await createModerator(),
    link: EDITOR_LINK,
  });

  await app.press(/^Inside/);
  await app.press(/^Doctor/, 'radio');

  expect(
    await app.findByRole('button', { name: 'Type of listing: Doctor' }),
  ).toBeOnTheScreen();
});

describe('deleting a category', () => {
  async function openDeleteConfirmation() {
    await loadStarterCategories();
    const app = await renderApp({
      user: await createModerator(),
      link: `${EDITOR_LINK}?recordId=plumber`,
    });
    await app.press('Delete');
    return app;
  }

  it('deletes an empty category once when a lost response is retried', async () => {
    const app = await openDeleteConfirmation();
    app.dropNextCallableResponse();
    await app.press('Yes, delete');
    await app.findByText('Check your connection and try again.');

    await app.press('Delete');
    await app.press('Yes, delete');

    await app.findByText('Deleted');
    expect(await readRecord('categories/plumber')).toBeNull();
    expect(await readRecords('auditLog')).toHaveLength(1);
  });

  it('explains that a category with listings cannot be deleted', async () => {
    await createListing({ categoryId: 'plumber' });
    const app = await openDeleteConfirmation();

    await app.press('Yes, delete');

    expect(
      await app.findByText(/This category has listings/),
    ).toBeOnTheScreen();
  });
});
