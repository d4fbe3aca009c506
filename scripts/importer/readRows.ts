import {
  expandScientificNotation,
  isScientificNotation,
} from './cells/scientificNotation';
import { cleanCell } from './cells/text';
import { findColumn, type Columns } from './columns';
import { CellError, ImportError } from './errors';
import { MAX_HEADER_ROW_NUMBER, readSheets, type Sheet } from './readSheets';
import { Row } from './Row';

const MAX_ROW_COUNT = 20_000;
const FORMULA_ERROR_PATTERN = /^#[A-Z/0]+[!?]$/;

export interface TableLayout {
  columns: Columns;
  requiredColumns: string[];
}

interface Header {
  rowIndex: number;
  /** The column at each cell index; undefined for a header that is not recognised. */
  columnNames: (string | undefined)[];
  matchCount: number;
}

/** Returns the row that names the most columns. Rows above it are titles. */
function findHeader(rows: string[][], columns: Columns): Header {
  let header: Header = { rowIndex: 0, columnNames: [], matchCount: 0 };
  rows.slice(0, MAX_HEADER_ROW_NUMBER).forEach((cells, rowIndex) => {
    const columnNames = cells.map(cell => findColumn(cell, columns));
    const matchCount = columnNames.filter(Boolean).length;
    if (matchCount > header.matchCount) {
      header = { rowIndex, columnNames, matchCount };
    }
  });
  return header;
}

function getRowLabel(sheet: Sheet, rowIndex: number): string {
  return `${sheet.name && `sheet "${sheet.name}", `}row ${rowIndex + 1}`;
}

function assertValidHeader(
  label: string,
  { columnNames }: Header,
  { requiredColumns }: TableLayout,
): void {
  const missingColumns = requiredColumns.filter(
    column => !columnNames.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new ImportError(
      `${label}: the header has no column for ${missingColumns.join(', ')}`,
    );
  }
  const repeatedColumn = columnNames.find(
    (name, index) => name && columnNames.indexOf(name) !== index,
  );
  if (repeatedColumn) {
    throw new ImportError(
      `${label}: the header has two columns for ${repeatedColumn}`,
    );
  }
}

/** Throws when a spreadsheet saved something else in place of the cell's value. */
function assertIntactValue(text: string): void {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new CellError('is the error of a spreadsheet formula');
  }
  if (isScientificNotation(text)) {
    throw new CellError(
      'is in scientific notation, which drops digits; format the column as text and enter it again',
    );
  }
}

function createRow(
  label: string,
  cells: string[],
  { columnNames }: Header,
  { requiredColumns }: TableLayout,
): Row {
  const texts = cells.map(cleanCell).map(expandScientificNotation);
  const row = new Row(
    label,
    Object.fromEntries(
      texts.map((text, index) => [columnNames[index] ?? index + 1, text]),
    ),
  );
  const extraCellIndex = texts.findIndex(
    (text, index) => text && index >= columnNames.length,
  );
  if (extraCellIndex >= 0) {
    row.addProblem(
      String(extraCellIndex + 1),
      'is beyond the last header; quote any value that contains the delimiter',
    );
  }
  for (const column of columnNames.filter(name => name !== undefined)) {
    row.parseCell(column, assertIntactValue);
  }
  requiredColumns
    .filter(column => !row.getText(column))
    .forEach(column => row.addProblem(column, 'is empty'));
  return row;
}

/** Reads the data rows of every sheet that has a header, without blank and repeated header rows. */
export async function readRows(filePath: string, layout: TableLayout) {
  const sheets = await readSheets(
    filePath,
    candidateRows => findHeader(candidateRows, layout.columns).matchCount,
  );
  const warnings: string[] = [];
  const sources = sheets.flatMap(sheet => {
    const header = findHeader(sheet.rows, layout.columns);
    const headerCells = sheet.rows[header.rowIndex] ?? [];
    if (sheets.length > 1 && header.matchCount < 2) {
      warnings.push(`sheet "${sheet.name}" has no header row and is ignored`);
      return [];
    }
    assertValidHeader(getRowLabel(sheet, header.rowIndex), header, layout);
    headerCells
      .filter((cell, index) => cell.trim() && !header.columnNames[index])
      .forEach(cell =>
        warnings.push(`column "${cell}" is not recognised and is ignored`),
      );
    return sheet.rows
      .map((cells, rowIndex) => ({ sheet, header, cells, rowIndex }))
      .slice(header.rowIndex + 1)
      .filter(
        ({ cells }) =>
          cells.some(cleanCell) && cells.join() !== headerCells.join(),
      );
  });

  if (sources.length === 0) {
    throw new ImportError('the file has no data rows below a header');
  }
  if (sources.length > MAX_ROW_COUNT) {
    throw new ImportError(
      `the file has ${sources.length} rows; the limit is ${MAX_ROW_COUNT}, so split it`,
    );
  }
  const rows = sources.map(({ sheet, header, cells, rowIndex }) =>
    createRow(getRowLabel(sheet, rowIndex), cells, header, layout),
  );
  return { rows, warnings };
}
