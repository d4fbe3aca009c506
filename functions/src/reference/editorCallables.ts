import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../../src/domain/reference/collections';
import { referenceContracts } from '../../../src/domain/reference/contracts';
import { db } from '../core/admin';
import { defineCallable, type Callable } from '../core/callable';
import {
  readReferenceRecord,
  writeReferenceRecord,
  type EditContext,
} from './records';

/**
 * A hook runs in the edit's transaction before its first write. It may read,
 * throw an `AppError` to refuse the edit, and then write its side effects.
 */
export interface EditorHooks<Row> {
  beforeSave?(
    record: Row,
    previousRecord: Row | null,
    context: EditContext,
  ): Promise<void> | void;
  beforeDelete?(record: Row, context: EditContext): Promise<void> | void;
}

/** Returns the moderators' save and delete callables of `collection`. */
export function defineEditorCallables<Name extends ReferenceCollection>(
  collection: Name,
  hooks: EditorHooks<ReferenceRecord<Name>> = {},
): [save: Callable, remove: Callable] {
  const contracts = referenceContracts[collection];

  const saveRecord = defineCallable(
    contracts.save,
    'moderator',
    ({ record }, { caller, now }) =>
      db.runTransaction(async transaction => {
        const context = { transaction, moderatorId: caller.id, now };
        await hooks.beforeSave?.(
          record,
          await readReferenceRecord(transaction, collection, record.id),
          context,
        );
        writeReferenceRecord('save', collection, record, context);
        return null;
      }),
  );

  const deleteRecord = defineCallable(
    contracts.delete,
    'moderator',
    ({ id }, { caller, now }) =>
      db.runTransaction(async transaction => {
        const context = { transaction, moderatorId: caller.id, now };
        const record = await readReferenceRecord(transaction, collection, id);
        if (record) {
          await hooks.beforeDelete?.(record, context);
          writeReferenceRecord('delete', collection, record, context);
        }
        return null;
      }),
  );

  return [saveRecord, deleteRecord];
}
