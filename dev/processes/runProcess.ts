import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { registerCleanup } from './lifecycle';

/** Runs a child process on this terminal and resolves its exit code. */
export async function runProcess(
  command: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const exited = once(child, 'exit');
  registerCleanup(() => {
    child.kill();
    return exited;
  });
  await exited;
  return child.exitCode ?? 1;
}
