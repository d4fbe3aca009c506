import type { SampleContext } from './context';

export async function loadSampleBookings(
  _context: SampleContext,
): Promise<void> {}
