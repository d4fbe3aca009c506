import { useState } from 'react';
import type { DepartureEditResult } from '../../../domain/schedules/contracts';
import { CancellationSheet, type DepartureEdit } from './CancellationSheet';

interface BlockedEdit extends DepartureEdit, DepartureEditResult {
  resolve(isApplied: boolean): void;
}

/** Applies a save or deletion, and first asks for a reason when it would cancel bookings. */
export function useDepartureEdit() {
  const [blockedEdit, setBlockedEdit] = useState<BlockedEdit | null>(null);

  /** Resolves false when the moderator keeps the bookings. */
  async function applyEdit(
    operation: DepartureEdit['operation'],
    sendEdit: DepartureEdit['sendEdit'],
  ): Promise<boolean> {
    const { affectedBookings } = await sendEdit(undefined);
    if (affectedBookings.length === 0) {
      return true;
    }
    const isApplied = await new Promise<boolean>(resolve =>
      setBlockedEdit({ operation, sendEdit, affectedBookings, resolve }),
    );
    setBlockedEdit(null);
    return isApplied;
  }

  return {
    applyEdit,
    cancellationSheet: blockedEdit && (
      <CancellationSheet
        edit={blockedEdit}
        initialBookings={blockedEdit.affectedBookings}
        onFinish={blockedEdit.resolve}
      />
    ),
  };
}
