import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { exitCommand, registerCleanup } from './lifecycle';

const LOG_DIRECTORY = '.cache/logs';

interface ServerOptions {
  name: string;
  command: string;
  args: string[];
  /** Matches the line of output that the server prints once it accepts requests. */
  readyPattern: RegExp;
}

/** Starts a child process that runs until the command exits. Its output goes to a log file. */
export function startServer({
  name,
  command,
  args,
  readyPattern,
}: ServerOptions): Promise<void> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const log = createWriteStream(logPath);
  // A separate process group keeps Ctrl-C from reaching the child directly: after
  // a second SIGINT, the Firebase CLI exits without stopping its Java process.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  function reportUnexpectedExit() {
    console.error(`${name} exited unexpectedly. See ${logPath}.`);
    void exitCommand(1);
  }

  const exited = once(child, 'exit');
  child.once('exit', reportUnexpectedExit);
  registerCleanup(() => {
    child.off('exit', reportUnexpectedExit);
    child.kill('SIGINT');
    return exited;
  });

  return new Promise(resolve => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (readyPattern.test(line)) {
        resolve();
      }
    });
  });
}
