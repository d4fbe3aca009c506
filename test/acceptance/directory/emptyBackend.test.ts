import { createTestUser } from '../../fixtures/users';
import { renderApp } from '../../support/renderApp';

it('opens Support from the listing form when there are no categories', async () => {
  const app = await renderApp({ user: await createTestUser(), link: 'post' });

  await app.press('Contact support');

  expect(await app.findByText('Common questions')).toBeOnTheScreen();
});

it('opens Services from the booking form when the listing does not exist', async () => {
  const app = await renderApp({
    user: await createTestUser(),
    link: 'listings/missing/book',
  });

  await app.press('Browse services');

  expect(await app.findByText('In the district')).toBeOnTheScreen();
});
