import type { SampleContext } from './context';

export async function loadSampleMessages(
  _context: SampleContext,
): Promise<void> {}
