import { Linking, Platform, Share } from 'react-native';
import {
  dialer,
  externalApps,
} from '../../../src/platform/native/externalApps';

const WEB_DIRECTIONS_URL =
  'https://www.google.com/maps/dir/?api=1&destination=';
const DIRECTIONS_URL = Platform.select({
  android: 'geo:0,0?q=',
  ios: WEB_DIRECTIONS_URL,
});
const openURL = jest.mocked(Linking.openURL);

beforeEach(() => {
  openURL.mockResolvedValue(true);
});

describe('openDialer', () => {
  it('opens the dialer although canOpenURL resolves false', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    expect(await dialer.openDialer('999')).toBe(true);
    expect(openURL).toHaveBeenCalledWith('tel:999');
  });

  it('dials a number in Bangla digits as ASCII digits', async () => {
    await dialer.openDialer('+৮৮০ ১০০০-০০০০০১');

    expect(openURL).toHaveBeenCalledWith('tel:01000000001');
  });

  it('resolves false when openURL rejects', async () => {
    openURL.mockRejectedValue(new Error('No Activity found'));

    expect(await dialer.openDialer('999')).toBe(false);
  });

  it('resolves false when openURL resolves false', async () => {
    openURL.mockResolvedValue(false);

    expect(await dialer.openDialer('999')).toBe(false);
  });
});

describe('openDirections', () => {
  const destination = { lat: 23.23, lng: 90.65 };

  it("opens coordinates with the platform's map URL", async () => {
    expect(await externalApps.openDirections(destination)).toBe(true);
    expect(openURL.mock.calls).toEqual([[`${DIRECTIONS_URL}23.23,90.65`]]);
  });

  it('percent-encodes an address', async () => {
    await externalApps.openDirections('Road #2 & 3');

    expect(openURL).toHaveBeenCalledWith(
      `${DIRECTIONS_URL}Road%20%232%20%26%203`,
    );
  });

  it('opens the HTTPS URL when no app handles geo:', async () => {
    openURL.mockImplementation(async url => {
      if (url.startsWith('geo:')) {
        throw new Error('No Activity found');
      }
    });

    expect(await externalApps.openDirections(destination)).toBe(true);
    expect(openURL).toHaveBeenLastCalledWith(
      `${WEB_DIRECTIONS_URL}23.23,90.65`,
    );
  });

  it('resolves false when no app handles either URL', async () => {
    openURL.mockRejectedValue(new Error('No Activity found'));

    expect(await externalApps.openDirections(destination)).toBe(false);
  });
});

describe('shareText', () => {
  const share = jest.spyOn(Share, 'share');

  it.each(['sharedAction', 'dismissedAction'] as const)(
    'resolves true when the share sheet ends with %s',
    async action => {
      share.mockResolvedValueOnce({ action });

      expect(await externalApps.shareText('মোহনা')).toBe(true);
      expect(share).toHaveBeenCalledWith({ message: 'মোহনা' });
    },
  );

  it('resolves false when the share sheet cannot open', async () => {
    share.mockRejectedValueOnce(new Error('Failed to open share dialog'));

    expect(await externalApps.shareText('মোহনা')).toBe(false);
  });
});
