import type { SampleContext } from './context';

export async function loadSampleNotifications(
  _context: SampleContext,
): Promise<void> {}
