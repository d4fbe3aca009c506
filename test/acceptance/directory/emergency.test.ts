import { waitFor } from '@testing-library/react-native';
import {
  createListing,
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { getCallTargets } from '../../support/listQueries';
import { renderApp } from '../../support/renderApp';

const position = { lat: 23.23, lng: 90.65 };

beforeEach(() =>
  saveReferenceRecords('emergencyContacts', [
    {
      id: 'far-hospital',
      type: 'hospital',
      name: 'Far Hospital',
      phone: '01000000011',
      area: 'kachua',
      lat: 23.35,
      lng: 90.89,
    },
    {
      id: 'near-hospital',
      type: 'hospital',
      name: 'Near Hospital',
      phone: '01000000012',
      area: 'chandpur-sadar',
      lat: 23.239,
      lng: 90.65,
    },
    {
      id: 'police',
      type: 'police',
      name: 'Faridganj Police',
      phone: '01000000013',
      area: 'faridganj',
    },
  ]),
);

it('calls the nearest hospital in two taps from Home', async () => {
  const app = await renderApp({ device: { position } });

  await app.press(/Emergency help/);
  await app.press('Call Near Hospital');

  expect(app.device.dialledPhones).toEqual(['01000000012']);
});

it('ranks a contact without coordinates by the centre of its area', async () => {
  const app = await renderApp({ link: 'emergency', device: { position } });
  await app.findByText('Far Hospital');

  expect(getCallTargets(app).slice(0, 3)).toEqual([
    'Near Hospital',
    'Faridganj Police',
    'Far Hospital',
  ]);
});

it('shows a distance only for a contact with coordinates', async () => {
  const app = await renderApp({ link: 'emergency', device: { position } });

  expect(
    await app.findByText('01000-000012 · Chandpur Sadar · 1 km'),
  ).toBeOnTheScreen();
  expect(app.getByText('01000-000013 · Faridganj')).toBeOnTheScreen();
});

it('lists ambulances for hire under Ambulance', async () => {
  await loadStarterCategories();
  await createListing({
    categoryId: 'ambulance-rental',
    title: 'Meghna Ambulance',
  });
  const app = await renderApp({ link: 'emergency' });

  await app.press('Ambulance', 'radio');

  await waitFor(() =>
    expect(getCallTargets(app)).toEqual(['Meghna Ambulance']),
  );
});

it('points to 999 under a filter that has no number', async () => {
  const app = await renderApp({ link: 'emergency' });

  await app.press('Ambulance', 'radio');

  expect(await app.findByText('In an emergency, call 999.')).toBeOnTheScreen();
});

it('calls 999 and a national helpline on a first launch without a network', async () => {
  const app = await renderApp({
    link: 'emergency',
    device: { isConnected: false },
  });

  await app.press(/Call 999/);
  await app.press('Call Child helpline');

  expect(app.device.dialledPhones).toEqual(['999', '1098']);
});

it('offers to copy the number on a device without a dialer', async () => {
  const app = await renderApp({
    link: 'emergency',
    device: { hasDialer: false },
  });

  await app.press('Call Near Hospital');
  await app.findByText('01000-000012');
  await app.press('Copy number');

  expect(app.device.copiedTexts).toEqual(['01000000012']);
});

it('shares a map link to the current position', async () => {
  const app = await renderApp({ link: 'emergency', device: { position } });
  await app.findByText('Near Hospital');

  await app.press('Share my location');

  await waitFor(() =>
    expect(app.device.sharedTexts).toEqual([
      expect.stringContaining('query=23.23000%2C90.65000'),
    ]),
  );
});

it('explains why the location cannot be shared when it is unavailable', async () => {
  const app = await renderApp({
    link: 'emergency',
    device: { position: null },
  });

  await app.press('Share my location');

  expect(await app.findByText(/Switch on location/)).toBeOnTheScreen();
});
