import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

/** A problem with the developer's machine, which is printed as one line. */
export class SetupError extends Error {}

export function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => existsSync(candidate));
}

export function assertInstalled(executable: string, productName: string): void {
  if (!findExecutable([executable])) {
    throw new SetupError(
      `"${executable}" is not on PATH. Install ${productName}.`,
    );
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the process that holds it, or set MOHONA_PORT_OFFSET.`,
      );
    }
  }
}
