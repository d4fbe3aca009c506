import { EMULATOR_HOST, ports } from './environment';
import { EMULATOR_PROJECT_ID } from './settings';

async function deleteResource(
  port: number,
  resourcePath: string,
): Promise<void> {
  const url = `http://${EMULATOR_HOST}:${port}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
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
