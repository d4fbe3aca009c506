import { departureManagerCollection } from '../../../functions/src/schedules/managers';
import type { SampleContext } from '../context';
import { saveReferenceRecords } from '../saveReferenceRecords';
import { SAMPLE_DEPARTURES } from './departures';
import { SAMPLE_STOPS } from './stops';

export async function loadSampleSchedules(
  _context: SampleContext,
): Promise<void> {
  await saveReferenceRecords('stops', SAMPLE_STOPS);
  await saveReferenceRecords('departures', SAMPLE_DEPARTURES);
  await departureManagerCollection
    .doc('launch-padma-tara')
    .set({ managerId: 'sample-provider' });
}
