import type { SampleContext } from './context';

export async function loadSampleModeration(
  _context: SampleContext,
): Promise<void> {}
