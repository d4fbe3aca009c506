import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

/** Firestore bills one read for a missing document or an empty query. */
function getBilledReadCount(result: unknown[] | { size?: number }): number {
  return Array.isArray(result) ? result.length : Math.max(1, result.size ?? 1);
}

/** Counts the documents that server code reads while `operation` runs in this process. */
export async function countDocumentReads<Result>(
  operation: () => Promise<Result>,
) {
  // `DocumentReference.get` calls `Firestore.getAll`.
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    const result = await operation();
    const readResults = await Promise.all(
      spies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
    );
    const readCount = readResults
      .map(getBilledReadCount)
      .reduce((sum, count) => sum + count, 0);
    return { result, readCount };
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}
