import { CellError } from './errors';

/** One data row, and the problems and warnings that reading it has produced. */
export class Row {
  readonly problems: string[] = [];
  readonly warnings: string[] = [];
  isSkipped = false;
  private readonly invalidColumns = new Set<string>();

  constructor(
    /** Such as `row 7`, numbered as in the spreadsheet. */
    readonly label: string,
    private readonly cells: Record<string, string>,
  ) {}

  /** Returns undefined for an empty cell or an absent column. */
  getText(column: string): string | undefined {
    return this.cells[column] || undefined;
  }

  /** Returns undefined for an empty cell, and for one that `parse` rejects, which is recorded. */
  parseCell<Value>(
    column: string,
    parse: (text: string) => Value,
  ): Value | undefined {
    const text = this.getText(column);
    try {
      return text === undefined ? undefined : parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      this.addProblem(column, error.message);
      return undefined;
    }
  }

  /** Keeps only the first problem of each column, since the later ones follow from it. */
  addProblem(column: string, cause: string): void {
    if (!this.invalidColumns.has(column)) {
      this.invalidColumns.add(column);
      this.problems.push(this.formatMessage(column, cause));
    }
  }

  addWarning(column: string, cause: string): void {
    this.warnings.push(this.formatMessage(column, cause));
  }

  /** Leaves the row out of the import, with a warning. */
  markSkipped(cause: string): void {
    this.isSkipped = true;
    this.warnings.push(`${this.label}: is skipped, because ${cause}`);
  }

  private formatMessage(column: string, cause: string): string {
    const text = this.getText(column);
    const subject =
      text === undefined
        ? 'the cell'
        : JSON.stringify(text.replace(/(?<=^.{60}).+/s, '…'));
    return `${this.label}, column ${column}: ${subject} ${cause}`;
  }
}
