import { EMULATOR_HOST, ports } from './environment';
import { fetchFromEmulator } from './fetchFromEmulator';
import { EMULATOR_PROJECT_ID } from './settings';

const LOCK_TIMEOUT_MS = 80_000;

async function deleteResource(
  port: number,
  resourcePath: string,
): Promise<void> {
  const url = `http://${EMULATOR_HOST}:${port}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/${resourcePath}`;
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  let response = await fetchFromEmulator(url, { method: 'DELETE' });
  // 409 means that a trigger's transaction still holds a lock.
  while (response.status === 409 && Date.now() < deadline) {
    response = await fetchFromEmulator(url, { method: 'DELETE' });
  }
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

/** Deletes every Firestore document and Auth account. */
export async function resetEmulators(): Promise<void> {
  await Promise.all([
    deleteResource(ports.firestore, 'databases/(default)/documents'),
    deleteResource(ports.auth, 'accounts'),
  ]);
}
