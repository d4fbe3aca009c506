import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import firebaseConfig from '../../firebase.json';
import { registerCleanup } from '../processes/lifecycle';
import { assertInstalled, assertPortsFree } from '../processes/prerequisites';
import { startServer } from '../processes/startServer';
import { DEV_SECRETS, EMULATOR_HOST, portOffset, ports } from './environment';
import { EMULATOR_PROJECT_ID } from './settings';

/** Writes firebase.json with this environment's ports, which the CLI has no flags for. */
function writeEmulatorConfig(): string {
  const host = EMULATOR_HOST;
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: {
      host,
      port: ports.firestore,
      websocketPort: ports.firestoreWebSocket,
    },
    functions: { host, port: ports.functions },
    eventarc: { host, port: ports.eventarc },
    tasks: { host, port: ports.tasks },
    hub: { host, port: ports.hub },
    logging: { host, port: ports.logging },
    ui: { enabled: false },
    // Rules tests use a second project, in which no trigger fires.
    singleProjectMode: false,
  };
  const configPath = `firebase.emulators-${portOffset}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

/** Without this file, the Functions emulator would contact Secret Manager. */
function writeLocalSecrets(): void {
  const lines = Object.entries(DEV_SECRETS).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  writeFileSync('functions/.secret.local', lines.join(''));
}

function buildFunctions(): void {
  execFileSync(
    'npm',
    ['run', '--silent', 'build', '--workspace', 'functions'],
    { stdio: 'inherit' },
  );
}

/** Builds the functions and starts the emulators in `emulatorNames`. */
export async function launchEmulators(
  emulatorNames = ['auth', 'firestore', 'functions'],
): Promise<void> {
  assertInstalled('java', 'Java 17 or later');
  assertInstalled('firebase', 'the Firebase CLI');
  const { smsGateway, metro, preview, ...emulatorPorts } = ports;
  await assertPortsFree(emulatorPorts);

  console.log('Starting the Firebase emulators…');
  buildFunctions();
  writeLocalSecrets();
  await startServer({
    name: `emulators-${portOffset}`,
    command: 'firebase',
    args: [
      'emulators:start',
      `--only=${emulatorNames.join(',')}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${writeEmulatorConfig()}`,
    ],
    readyPattern: /All emulators ready/,
  });
}
