import { spawn } from 'node:child_process';
import { registerCleanup } from '../processes/lifecycle';

/** Rebuilds the functions after each source change. The emulator reloads the bundle itself. */
export function watchFunctions(): void {
  const watcher = spawn(
    'npm',
    ['run', '--silent', 'build', '--workspace', 'functions', '--', '--watch'],
    {
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  // esbuild stops watching when its standard input closes.
  registerCleanup(() => watcher.stdin.end());
}
