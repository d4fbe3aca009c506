import { constants } from 'node:os';
import { SetupError } from './prerequisites';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers work to run before the command exits, in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

export async function exitCommand(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (const cleanup of cleanups) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Never resolves; the command then ends on Ctrl-C. */
export function waitForInterrupt(): Promise<number> {
  return new Promise(() => {});
}

/** Runs `main`, and runs the cleanups when it resolves its exit code, fails or is interrupted. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitCommand(128 + constants.signals[signal]));
  }
  main().then(exitCommand, error => {
    if (!isExiting) {
      console.error(error instanceof SetupError ? error.message : error);
    }
    return exitCommand(1);
  });
}
