import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs the script `modulePath` and returns its standard output. Throws on a non-zero exit code. */
export function runNode(
  modulePath: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...args],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: 'pipe',
    },
  );
}
