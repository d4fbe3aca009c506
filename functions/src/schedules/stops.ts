import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import type { Departure } from '../../../src/domain/schedules/schedule';
import { db } from '../core/admin';
import { toRecords } from '../core/documents';
import { defineEditorCallables } from '../reference/editorCallables';

async function assertStopUnused(
  transaction: Transaction,
  stopId: string,
): Promise<void> {
  const [departure] = toRecords<Departure>(
    await transaction.get(
      db
        .collection('departures')
        .where('stopIds', 'array-contains', stopId)
        .limit(1),
    ),
  );
  if (departure) {
    const { operator, operatorEn } = departure;
    throw new AppError(
      'schedules.stopInUse',
      `departure ${departure.id} references stop ${stopId}`,
      { operator, operatorEn },
    );
  }
}

/** Throws unless each of `stopIds` is a stored stop of the departure's mode. */
export async function assertStopsExist(
  transaction: Transaction,
  { stopIds, mode }: Departure,
): Promise<void> {
  const stops = await transaction.getAll(
    ...stopIds.map(stopId => db.collection('stops').doc(stopId)),
  );
  const unknownStop = stops.find(stop => stop.get('mode') !== mode);
  if (unknownStop) {
    throw new AppError(
      'schedules.unknownStop',
      `stopIds must be ${mode} stops, received ${unknownStop.id}`,
    );
  }
}

export const [saveStop, deleteStop] = defineEditorCallables('stops', {
  async beforeSave(stop, previousStop, { transaction }) {
    if (previousStop && previousStop.mode !== stop.mode) {
      await assertStopUnused(transaction, stop.id);
    }
  },
  beforeDelete: (stop, { transaction }) =>
    assertStopUnused(transaction, stop.id),
});
