import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import {
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { renderApp, restartApp } from '../../support/renderApp';

it('starts in Bangla', async () => {
  await loadStarterCategories();

  const app = await renderApp({ language: null });

  expect(await app.findByRole('button', { name: 'ডাক্তার' })).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  let app = await renderApp({ language: null });
  await app.press(/Switch to English/);

  app = await restartApp(app);

  expect(app.getByText('Emergency help')).toBeOnTheScreen();
});

it('shows only upcoming events, soonest first', async () => {
  const event = { type: 'concert', venue: 'Stadium' } as const;
  await saveReferenceRecords('events', [
    {
      ...event,
      id: 'a',
      title: 'Concert next week',
      startsAt: Date.now() + 7 * DAY_MS,
    },
    {
      ...event,
      id: 'b',
      title: 'Concert yesterday',
      startsAt: Date.now() - DAY_MS,
    },
    {
      ...event,
      id: 'c',
      title: 'Concert tomorrow',
      startsAt: Date.now() + DAY_MS,
    },
  ]);

  const app = await renderApp();

  const titles = await app.findAllByText(/^Concert /);
  expect(titles.map(title => title.props.children)).toEqual([
    'Concert tomorrow',
    'Concert next week',
  ]);
});

it('asks for location permission on the first list, not on Home', async () => {
  const app = await renderApp({
    device: { locationPermission: 'denied', locationAnswer: 'granted' },
  });
  expect(app.device.locationPermission).toBe('denied');

  await app.press('Emergency', 'tab');

  expect(app.device.locationPermission).toBe('granted');
});

it('names no area for a phone outside the district', async () => {
  const positionInDhaka = { lat: 23.81, lng: 90.41 };
  const app = await renderApp({ device: { position: positionInDhaka } });

  await app.press(/^Mohona/);
  await app.findByRole('radio', { name: 'Use my location', checked: true });

  expect(app.getByText('Chandpur')).toBeOnTheScreen();
});

it('reports a rendering error and offers to try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const renderError = new Error('expected rendering error');
  const crashReporter = { recordError: jest.fn() };
  function Skeleton(): never {
    throw renderError;
  }

  const app = await renderApp({ adapters: { crashReporter, Skeleton } });

  expect(
    await app.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
  expect(crashReporter.recordError).toHaveBeenCalledWith(renderError);
  consoleError.mockRestore();
});
