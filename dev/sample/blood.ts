import type { SampleContext } from './context';

export async function loadSampleBlood(_context: SampleContext): Promise<void> {}
