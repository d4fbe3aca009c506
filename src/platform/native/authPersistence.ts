import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { secureStorage } from './secureStorage';

// Only the React Native build of the SDK exports this function, and the default typings omit it.
declare module 'firebase/auth' {
  // eslint-disable-next-line @typescript-eslint/no-shadow
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Keeps the signed-in user, including the refresh token, in the keychain. */
export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(secureStorage);
}
