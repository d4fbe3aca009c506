import { useState, type ReactNode } from 'react';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../domain/reference/collections';
import { useReferenceData } from '../../hooks/useDirectory';
import { useRequestId } from '../../hooks/useRequestId';
import { CachedRecord } from '../common/CachedRecord';
import { ModeratorGate } from './ModeratorGate';

/** The record that a `RecordForm` edits. */
export interface EditTarget<Name extends ReferenceCollection> {
  collection: Name;
  title: string;
  /** Created once for a new record, so that a retry never adds a second one. */
  id: string;
  /** Null for a new record. */
  record: ReferenceRecord<Name> | null;
}

interface RecordLoaderProps<Name extends ReferenceCollection> {
  collection: Name;
  /** Undefined for a new record. */
  recordId: string | undefined;
  title: string;
  children(target: EditTarget<Name>): ReactNode;
}

/** Mounts an editor once the user is a moderator and the record has loaded. */
export function RecordLoader<Name extends ReferenceCollection>({
  collection,
  recordId,
  title,
  children,
}: RecordLoaderProps<Name>) {
  const dataset = useReferenceData(collection);
  const newRecordId = useRequestId();

  // The last loaded version is kept, so that a deletion does not unmount the form.
  const [record, setRecord] = useState<ReferenceRecord<Name> | null>(null);
  const cachedRecord = dataset.data?.find(({ id }) => id === recordId);
  if (cachedRecord && cachedRecord !== record) {
    setRecord(cachedRecord);
  }

  return (
    <ModeratorGate key={recordId} title={title}>
      {recordId === undefined || recordId === record?.id ? (
        children({
          collection,
          title,
          id: recordId ?? newRecordId,
          record: recordId === undefined ? null : record,
        })
      ) : (
        <CachedRecord collection={collection} recordId={recordId} title={title}>
          {() => null}
        </CachedRecord>
      )}
    </ModeratorGate>
  );
}
