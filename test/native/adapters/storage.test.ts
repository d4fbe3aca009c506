import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../../../src/platform/native/secureStorage';
import { storage } from '../../../src/platform/native/storage';

describe.each(Object.entries({ storage, secureStorage }))(
  '%s',
  (_name, adapter) => {
    afterEach(async () => {
      await adapter.removeItem('first');
      await adapter.removeItem('second');
    });

    it('resolves null for a missing key', async () => {
      expect(await adapter.getItem('first')).toBeNull();
    });

    it('stores one value per key', async () => {
      await adapter.setItem('first', 'চাঁদপুর');
      await adapter.setItem('second', 'হাজীগঞ্জ');

      expect(await adapter.getItem('first')).toBe('চাঁদপুর');
      expect(await adapter.getItem('second')).toBe('হাজীগঞ্জ');
    });

    it('removes only the given key', async () => {
      await adapter.setItem('first', '1');
      await adapter.setItem('second', '2');

      await adapter.removeItem('first');

      expect(await adapter.getItem('first')).toBeNull();
      expect(await adapter.getItem('second')).toBe('2');
    });
  },
);

describe('secureStorage in the keychain', () => {
  it('writes nothing to AsyncStorage', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('writes an entry that stays on the device and needs no biometric prompt', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
      service: 'token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('resolves null for an entry that cannot be decrypted', async () => {
    await secureStorage.setItem('token', 'secret');
    jest
      .mocked(getGenericPassword)
      .mockRejectedValueOnce(new Error('Decryption failed'));

    expect(await secureStorage.getItem('token')).toBeNull();
  });
});
