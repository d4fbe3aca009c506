import { Linking, Platform, Share } from 'react-native';
import { normalizePhone } from '../../domain/text/phone';
import type { DialerAdapter, ExternalAppAdapter } from '../types';

/** Skips `canOpenURL`, which is false on Android 11+ for schemes that `openURL` can open. */
async function openUrl(url: string): Promise<boolean> {
  try {
    // The iOS simulator resolves false for `tel:` instead of rejecting.
    const result: unknown = await Linking.openURL(url);
    return result !== false;
  } catch {
    return false;
  }
}

export const dialer: DialerAdapter = {
  openDialer: phone =>
    openUrl(`tel:${encodeURIComponent(normalizePhone(phone))}`),
};

export const externalApps: ExternalAppAdapter = {
  openUrl,
  async openDirections(destination) {
    const query =
      typeof destination === 'string'
        ? encodeURIComponent(destination)
        : `${destination.lat},${destination.lng}`;
    if (Platform.OS === 'android' && (await openUrl(`geo:0,0?q=${query}`))) {
      return true;
    }
    return openUrl(
      `https://www.google.com/maps/dir/?api=1&destination=${query}`,
    );
  },
  async shareText(text) {
    try {
      await Share.share({ message: text });
      return true;
    } catch {
      return false;
    }
  },
};
