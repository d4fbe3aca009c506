/** The whole file cannot be imported. */
export class ImportError extends Error {}

/** One cell cannot be read. The message names the cause and, where there is one, the fix. */
export class CellError extends Error {}
