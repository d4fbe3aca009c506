import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it passes, for the effects of a trigger. */
export async function waitUntil<T>(
  assertion: () => T | Promise<T>,
): Promise<T> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
