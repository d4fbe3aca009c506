import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { createAuthPersistence } from '../../../src/platform/native/authPersistence';

/** Has the fields of both the sign-in and the account look-up response. */
const AUTH_RESPONSE = {
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'resident-1' }],
};

Object.assign(globalThis, {
  fetch: async () => ({ ok: true, json: async () => AUTH_RESPONSE }),
});

async function startAuth() {
  const auth = initializeAuth(initializeApp({ apiKey: 'key' }), {
    persistence: createAuthPersistence(),
  });
  await auth.authStateReady();
  return auth;
}

async function restartAuth() {
  await deleteApp(getApp());
  return startAuth();
}

beforeEach(async () =>
  signInWithCustomToken(await startAuth(), 'custom-token'),
);
afterEach(() => deleteApp(getApp()));

it('restores the signed-in user after a restart', async () => {
  expect((await restartAuth()).currentUser?.uid).toBe('resident-1');
});

it('restores no user after a sign-out', async () => {
  await signOut(await restartAuth());

  expect((await restartAuth()).currentUser).toBeNull();
});

it('writes no token to AsyncStorage', async () => {
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
