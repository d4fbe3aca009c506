import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { readRows, type TableLayout } from './readRows';
import type { Row } from './Row';

/** What a row states about a record. An empty cell leaves its field out. */
export interface RecordFields {
  id: string;
  [field: string]: unknown;
}

export interface ImportFormat extends TableLayout {
  schema: z.ZodType<object>;
  readFields(row: Row): RecordFields;
  /** The column of each field whose name differs from it. */
  columnsByField?: Record<string, string>;
}

export interface ParsedRow {
  row: Row;
  fields: RecordFields;
  /** The validated record, with the schema's defaults. */
  record: object;
}

export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

function parseRow(
  row: Row,
  { schema, readFields, columnsByField }: ImportFormat,
): ParsedRow | null {
  const fields = omitUndefined(readFields(row));
  const { data, error } = schema.safeParse(fields);
  for (const { path, message } of error?.issues ?? []) {
    const field = String(path[0] === 'attrs' ? path[1] : path[0]);
    row.addProblem(
      columnsByField?.[field] ?? field,
      `is not valid. ${message}`,
    );
  }
  return data && row.problems.length === 0 && !row.isSkipped
    ? { row, fields, record: { id: fields.id, ...data } }
    : null;
}

/** Returns the valid rows of a file, and one message for each problem and warning. */
export async function parseFile(
  filePath: string,
  format: ImportFormat,
  findConflict?: (fields: RecordFields) => Promise<string | null>,
) {
  const { rows, warnings } = await readRows(filePath, format);
  const parsedRowsById = new Map<string, ParsedRow>();
  for (const parsedRow of rows.flatMap(row => parseRow(row, format) ?? [])) {
    const { row, fields, record } = parsedRow;
    const earlier = parsedRowsById.get(fields.id);
    const conflict = await findConflict?.(fields);
    if (conflict) {
      row.problems.push(`${row.label}: ${conflict}`);
    } else if (!earlier) {
      parsedRowsById.set(fields.id, parsedRow);
    } else if (isDeepStrictEqual(earlier.record, record)) {
      row.warnings.push(
        `${row.label}: repeats ${earlier.row.label} and is imported once`,
      );
    } else {
      row.problems.push(
        `${row.label}: describes the same record as ${earlier.row.label} with different values`,
      );
    }
  }
  return {
    parsedRows: [...parsedRowsById.values()],
    problems: rows.flatMap(row => row.problems),
    warnings: [...warnings, ...rows.flatMap(row => row.warnings)],
  };
}
