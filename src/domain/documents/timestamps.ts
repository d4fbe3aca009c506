/**
 * Records hold instants as epoch milliseconds and Firestore holds them as
 * Timestamps. A field is an instant when its name matches this pattern.
 */
const TIMESTAMP_FIELD_PATTERN = /At$|^neededBy$/;

type Fields = Record<string, unknown>;

function isPlainObject(value: unknown): value is Fields {
  return typeof value === 'object' && value?.constructor?.name === 'Object';
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}

function mapLeaves(
  value: unknown,
  fieldName: string,
  convert: (leaf: unknown, fieldName: string) => unknown,
): unknown {
  if (Array.isArray(value)) {
    return value.map(item => mapLeaves(item, fieldName, convert));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([name, item]) => [
        name,
        mapLeaves(item, name, convert),
      ]),
    );
  }
  return convert(value, fieldName);
}

/** Converts a record, or some of its fields, to data that either Firebase SDK can write. */
export function toDocumentData(record: object): Fields {
  return mapLeaves(record, '', (leaf, fieldName) =>
    typeof leaf === 'number' && TIMESTAMP_FIELD_PATTERN.test(fieldName)
      ? new Date(leaf)
      : leaf,
  ) as Fields;
}

/** Converts the data of document `id`, read with either Firebase SDK, to a record. */
export function fromDocumentData<T>(id: string, data: object): T {
  return mapLeaves({ ...data, id }, '', leaf =>
    isTimestamp(leaf) ? leaf.toMillis() : leaf,
  ) as T;
}
