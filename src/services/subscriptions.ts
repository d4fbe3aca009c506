import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { AppError } from '../domain/callables/AppError';
import { fromDocumentData } from '../domain/documents/timestamps';
import type { Unsubscribe } from '../platform/types';
import { toAppError } from './errors';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Observer<Data> {
  /** Receives only results that the server has confirmed, with any pending local writes. */
  onData(data: Data): void;
  /** The subscription stays active and calls `onData` again once it recovers. */
  onError(error: AppError): void;
}

export function toRecord<T>(snapshot: DocumentSnapshot): T | null {
  const data = snapshot.data({ serverTimestamps: 'estimate' });
  return data ? fromDocumentData<T>(snapshot.id, data) : null;
}

export function toRecords<T>(snapshot: QuerySnapshot): T[] {
  return snapshot.docs.flatMap(document => toRecord<T>(document) ?? []);
}

/** Firestore ends a listener after an error, so this starts another with exponential backoff. */
function subscribeWithBackoff<
  Snapshot extends DocumentSnapshot | QuerySnapshot,
>(
  listen: (
    onNext: (snapshot: Snapshot) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe,
  isEmpty: (snapshot: Snapshot) => boolean,
  observer: Observer<Snapshot>,
): Unsubscribe {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let hasServerResult = false;
  let stopListening: Unsubscribe;

  function handleSnapshot(snapshot: Snapshot) {
    if (!snapshot.metadata.fromCache) {
      hasServerResult = true;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      observer.onData(snapshot);
    } else if (hasServerResult || isEmpty(snapshot)) {
      // The SDK raises these snapshots only when it is offline.
      observer.onError(
        new AppError('common.network', 'Firestore is unreachable'),
      );
    }
  }

  function handleError(error: Error) {
    const timer = setTimeout(startListening, retryDelayMs);
    stopListening = () => clearTimeout(timer);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    observer.onError(toAppError(error));
  }

  function startListening() {
    stopListening = listen(handleSnapshot, handleError);
  }

  startListening();
  return () => stopListening();
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reports null when the document does not exist. */
export function subscribeToDocument<T>(
  reference: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe {
  return subscribeWithBackoff<DocumentSnapshot>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    snapshot => !snapshot.exists(),
    { ...observer, onData: snapshot => observer.onData(toRecord<T>(snapshot)) },
  );
}

/** `query` needs a `limit()`, because each reconnection is billed as a new query. */
export function subscribeToSnapshots(
  query: Query,
  observer: Observer<QuerySnapshot>,
): Unsubscribe {
  return subscribeWithBackoff<QuerySnapshot>(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    snapshot => snapshot.empty,
    observer,
  );
}

export function subscribeToRecords<T>(
  query: Query,
  observer: Observer<T[]>,
): Unsubscribe {
  return subscribeToSnapshots(query, {
    ...observer,
    onData: snapshot => observer.onData(toRecords<T>(snapshot)),
  });
}
