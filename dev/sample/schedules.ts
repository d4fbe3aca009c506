import type { SampleContext } from './context';

export async function loadSampleSchedules(
  _context: SampleContext,
): Promise<void> {}
