import Geolocation from '@react-native-community/geolocation';
import { createLocationAdapter } from '../../../src/platform/native/location';
import { queuePositions } from '../support/queuePositions';

const POSITION = { lat: 23.23, lng: 90.65 };

function getHighAccuracyFlags() {
  return jest
    .mocked(Geolocation.getCurrentPosition)
    .mock.calls.map(([, , options]) => options?.enableHighAccuracy);
}

afterEach(() => jest.useRealTimers());

it("disables the library's permission dialog and the Play services provider", () => {
  createLocationAdapter();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      locationProvider: 'android',
    }),
  );
});

it('resolves the network position without starting GPS', async () => {
  queuePositions(POSITION);

  expect(await createLocationAdapter().getCurrentPosition()).toEqual(POSITION);
  expect(getHighAccuracyFlags()).toEqual([false]);
});

it('falls back to GPS when the network provider fails', async () => {
  queuePositions(null, POSITION);

  expect(await createLocationAdapter().getCurrentPosition()).toEqual(POSITION);
  expect(getHighAccuracyFlags()).toEqual([false, true]);
});

it('resolves null when both providers fail', async () => {
  queuePositions(null, null);

  expect(await createLocationAdapter().getCurrentPosition()).toBeNull();
});

it('resolves null within 20 seconds when the native module never calls back', async () => {
  jest.useFakeTimers();
  queuePositions();

  const position = createLocationAdapter().getCurrentPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await position).toBeNull();
});

it('shares one native request between concurrent calls', async () => {
  queuePositions(POSITION);
  const location = createLocationAdapter();

  const positions = await Promise.all([
    location.getCurrentPosition(),
    location.getCurrentPosition(),
  ]);

  expect(positions).toEqual([POSITION, POSITION]);
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

it('starts a new request after the previous one has settled', async () => {
  const nextPosition = { lat: 23.25, lng: 90.85 };
  queuePositions(POSITION, nextPosition);
  const location = createLocationAdapter();
  await location.getCurrentPosition();

  expect(await location.getCurrentPosition()).toEqual(nextPosition);
});
