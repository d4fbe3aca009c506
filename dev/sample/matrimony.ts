import type { SampleContext } from './context';

export async function loadSampleMatrimony(
  _context: SampleContext,
): Promise<void> {}
