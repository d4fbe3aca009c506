import Geolocation from '@react-native-community/geolocation';
import { check } from 'react-native-permissions';
import { createLocationAdapter } from '../../../src/platform/native/location';
import { queuePositions } from '../support/queuePositions';

it('does not start GPS with approximate permission only', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');
  queuePositions(null, { lat: 23.23, lng: 90.65 });

  expect(await createLocationAdapter().getCurrentPosition()).toBeNull();
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});
