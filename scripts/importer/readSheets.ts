import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { ImportError } from './errors';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel stores a time of day as a date before this year. */
const FIRST_CALENDAR_YEAR = 1905;

export const MAX_HEADER_ROW_NUMBER = 30;

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  rows: string[][];
}

async function readBytes(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) {
    throw new ImportError(`${filePath} is not a readable file`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportError(
      `${filePath} has ${stats.size} bytes; the limit is 10 MB, so split it`,
    );
  }
  return readFile(filePath);
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      'the file is not UTF-8 text; save it as "CSV UTF-8" or as .xlsx',
    );
  }
}

function parseCsv(
  bytes: Buffer,
  scoreRows: (rows: string[][]) => number,
): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // A title line misleads Papa Parse's own guess, so the delimiter is the one that reveals the header.
  const scores = DELIMITERS.map(delimiter =>
    scoreRows(
      Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER })
        .data,
    ),
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter });
  if (error) {
    throw new ImportError(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  }
  return { name: '', rows: data };
}

function formatXlsxCell(value: unknown): string {
  if (!(value instanceof Date)) {
    return String(value ?? '');
  }
  // Day fractions are inexact: 07:10 may arrive as 07:09:59.999.
  const isoText = new Date(
    Math.round(value.getTime() / 1000) * 1000,
  ).toISOString();
  return value.getUTCFullYear() < FIRST_CALENDAR_YEAR
    ? isoText.slice(11, 16)
    : isoText.slice(0, 10);
}

async function parseXlsx(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readXlsxFile(bytes).catch((error: Error) => {
    throw new ImportError(
      `the file is not a readable .xlsx workbook: ${error.message}`,
    );
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(formatXlsxCell)),
  }));
}

/** Reads every sheet of a workbook, or a CSV file with the delimiter that maximises `scoreRows`. */
export async function readSheets(
  filePath: string,
  scoreRows: (rows: string[][]) => number,
): Promise<Sheet[]> {
  const bytes = await readBytes(filePath);
  return path.extname(filePath).toLowerCase() === '.xlsx'
    ? parseXlsx(bytes)
    : [parseCsv(bytes, scoreRows)];
}
