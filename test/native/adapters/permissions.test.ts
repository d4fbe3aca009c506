import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {
  locationPermission,
  notificationPermission,
} from '../../../src/platform/native/permissions';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

describe('locationPermission', () => {
  it("requests the platform's foreground location permissions in one call", async () => {
    await locationPermission.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(
      Platform.select({
        android: [FINE, COARSE],
        ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
      }),
    );
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'blocked'],
  ] as const)(
    'maps fine %s and coarse %s to %s',
    async (fineStatus, coarseStatus, expectedStatus) => {
      jest
        .mocked(requestMultiple)
        .mockResolvedValueOnce({ [FINE]: fineStatus, [COARSE]: coarseStatus });

      expect(await locationPermission.requestPermission()).toBe(expectedStatus);
    },
  );

  it('checks the status without requesting it', async () => {
    jest.mocked(checkMultiple).mockResolvedValueOnce({ [COARSE]: 'denied' });

    expect(await locationPermission.checkPermission()).toBe('denied');
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('notificationPermission', () => {
  it('checks the status without requesting it', async () => {
    jest
      .mocked(checkNotifications)
      .mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await notificationPermission.checkPermission()).toBe('denied');
    expect(requestNotifications).not.toHaveBeenCalled();
  });

  it('resolves blocked after a permanent refusal', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({ status: 'blocked', settings: {} });

    expect(await notificationPermission.requestPermission()).toBe('blocked');
  });

  it('opens the notification page of the system settings', async () => {
    await notificationPermission.openSettings();

    expect(openSettings).toHaveBeenCalledWith('notifications');
  });
});
