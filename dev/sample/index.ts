import '../emulators/environment';
import { createAccount } from './createAccount';
import { loadSampleDirectory } from './directory';
import { SAMPLE_LOGINS } from './logins';

/** Fills empty emulators with the sample district. */
export async function loadSampleDistrict(): Promise<void> {
  const context = { now: Date.now() };
  await Promise.all(
    Object.entries(SAMPLE_LOGINS).map(([login, fields]) =>
      createAccount({ id: `sample-${login}`, ...fields }),
    ),
  );
  await loadSampleDirectory(context);
}
