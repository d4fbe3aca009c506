import type { AccountHooks } from './core/feature';
import { dataFeatures } from './dataFeatures';

/** Runs one hook of every feature for the account `uid`, and stops at the first failure. */
export async function runAccountHooks(
  hookName: keyof AccountHooks,
  uid: string,
  now: number,
): Promise<void> {
  for (const feature of dataFeatures) {
    await feature.accountHooks?.[hookName]?.(uid, now);
  }
}
