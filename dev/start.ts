/** `npm run dev`: the emulators with the sample district, Metro and the browser preview. */
import { EMULATOR_HOST, ports } from './emulators/environment';
import { runMaintenance } from '../functions/src/maintenance/runMaintenance';
import { MINUTE_MS } from '../src/domain/time/dhakaTime';
import { launchEmulators } from './emulators/launch';
import { watchFunctions } from './emulators/watchFunctions';
import { PREVIEW_URL, startPreviewServer } from './preview/server';
import { runCommand, waitForInterrupt } from './processes/lifecycle';
import { assertPortsFree } from './processes/prerequisites';
import { startServer } from './processes/startServer';
import { loadSampleDistrict } from './sample';
import {
  getSampleEmail,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
} from './sample/logins';
import { startSmsGateway } from './smsGateway';

const MAINTENANCE_INTERVAL_MS = MINUTE_MS;

function startMetro(): Promise<void> {
  Object.assign(process.env, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  });
  return startServer({
    name: 'metro',
    command: 'expo',
    args: ['start', '--dev-client', '--port', String(ports.metro)],
    readyPattern: /Waiting on/,
  });
}

function printSummary(): void {
  const loginLines = Object.entries(SAMPLE_LOGINS).map(
    ([login, { phone }]) =>
      `  ${getSampleEmail(login).padEnd(24)}${phone ?? ''}`,
  );
  console.log(`
Mohona is running. Press Ctrl-C to stop it. Logs are in .cache/logs.
  Browser preview     ${PREVIEW_URL}
  Metro, for a phone  http://${EMULATOR_HOST}:${ports.metro} (npm run android, npm run ios)
  Auth emulator       ${EMULATOR_HOST}:${ports.auth}
  Firestore emulator  ${EMULATOR_HOST}:${ports.firestore}
  Functions emulator  ${EMULATOR_HOST}:${ports.functions}
  SMS gateway         ${EMULATOR_HOST}:${ports.smsGateway} (each SMS is printed here)

Test logins, with the password ${SAMPLE_PASSWORD} or a code sent to the phone:
${loginLines.join('\n')}
`);
}

runCommand(async () => {
  const { metro, preview, smsGateway } = ports;
  await assertPortsFree({ metro, preview, smsGateway });
  await startSmsGateway(({ phone, text }) =>
    console.log(`SMS to ${phone}: ${text}`),
  );
  await launchEmulators();
  console.log('Loading the sample district…');
  await Promise.all([
    loadSampleDistrict(),
    startMetro(),
    startPreviewServer({ shouldWatch: true }),
  ]);
  // The emulator never fires scheduled functions.
  setInterval(
    () => runMaintenance(Date.now()).catch(console.error),
    MAINTENANCE_INTERVAL_MS,
  );
  watchFunctions();
  printSummary();
  return waitForInterrupt();
});
