import type { SampleContext } from './context';

export async function loadSamplePosting(
  _context: SampleContext,
): Promise<void> {}
