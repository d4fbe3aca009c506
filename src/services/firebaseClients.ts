import {
  initializeApp,
  type FirebaseApp,
  type FirebaseOptions,
} from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/callables/contract';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of HTTP functions, without a trailing slash. */
  functionsOrigin: string;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  authPersistence: Persistence;
  /** For networks on which the SDK's long-polling detection fails. */
  forceLongPolling?: boolean;
  /** Distinguishes several apps in one process. */
  appName?: string;
}

export function createFirebaseClients(
  settings: FirebaseSettings,
): FirebaseClients {
  const app = initializeApp(settings.options, settings.appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: settings.authPersistence }),
    firestore: initializeFirestore(app, {
      experimentalForceLongPolling: settings.forceLongPolling,
    }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsOrigin: `https://${FUNCTIONS_REGION}-${settings.options.projectId}.cloudfunctions.net`,
  };
}
