import type { SampleContext } from './context';

export async function loadSampleContent(
  _context: SampleContext,
): Promise<void> {}
