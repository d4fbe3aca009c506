import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  runImport,
  type ImportOptions,
} from '../../scripts/importer/runImport';

const directory = mkdtempSync(path.join(tmpdir(), 'mohona-import-'));

afterAll(() => rmSync(directory, { recursive: true }));

export function writeImportFile(
  content: string | Buffer,
  fileName = 'rows.csv',
): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Runs the import command in this process and captures its output. */
export async function importFile(options: ImportOptions) {
  const stdoutLines: string[] = [];
  const stderrLines: string[] = [];
  const exitCode = await runImport(options, {
    log: line => stdoutLines.push(line),
    error: line => stderrLines.push(line),
  });
  return { exitCode, stdout: stdoutLines.join('\n'), stderrLines };
}
