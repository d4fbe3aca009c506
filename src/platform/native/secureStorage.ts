import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types';

/** Stores each key as one keychain service. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    // The Android Keystore can lose a key. A rejection would stall Firebase Auth at every launch.
    const entry = await getGenericPassword({ service: key }).catch(() => null);
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
