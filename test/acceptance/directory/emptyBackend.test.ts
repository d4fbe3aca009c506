import { createTestUser } from '../../fixtures/users';
import { renderApp } from '../../support/renderApp';

it('leads from a listing form without categories to Support', async () => {
  const app = await renderApp({ user: await createTestUser(), link: 'post' });

  await app.press('Contact support');

  expect(await app.findByText('Common questions')).toBeOnTheScreen();
});

it('leads from the booking form of a missing listing to the services', async () => {
  const app = await renderApp({
    user: await createTestUser(),
    link: 'listings/missing/book',
  });

  await app.press('Browse services');

  expect(await app.findByText('In the district')).toBeOnTheScreen();
});
