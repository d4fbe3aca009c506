/**
 * Points this process and its children at the emulators and the fake SMS gateway.
 * Import it before any server module, since firebase-admin reads these variables on load.
 */
import { EMULATOR_PROJECT_ID, getPorts } from './settings';

export const EMULATOR_HOST = '127.0.0.1';
export const portOffset = Number(process.env.MOHONA_PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);

export const DEV_SECRETS = {
  SMTP_PASSWORD: 'development',
  HASH_KEY: 'development-only-hash-key-0123456789',
};

Object.assign(process.env, DEV_SECRETS, {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  // Without a limit, the emulator starts one process per concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The optimising JIT costs the Firestore emulator more CPU than it saves on two cores.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  AUTH_API_KEY: 'emulator',
  AUTH_API_URL: `http://${EMULATOR_HOST}:${ports.auth}/identitytoolkit.googleapis.com`,
  SMTP_HOST: EMULATOR_HOST,
  SMTP_PORT: String(ports.smsGateway),
  SMTP_REQUIRE_TLS: 'false',
  SMTP_USER: 'mohona',
  SMS_SENDER_ADDRESS: 'sms@mohona.test',
  SMS_RECIPIENT_TEMPLATE: '{phone}@gateway.test',
});
