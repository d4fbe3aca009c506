import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const temporaryDirectories: string[] = [];

afterAll(() => {
  temporaryDirectories.forEach(path => rmSync(path, { recursive: true }));
});

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Creates a directory that holds `contentsByPath` and is deleted after the test file. */
export function createTemporaryDirectory(
  contentsByPath: Record<string, string>,
): string {
  const directory = mkdtempSync(join(tmpdir(), 'mohona-'));
  temporaryDirectories.push(directory);
  for (const [path, contents] of Object.entries(contentsByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), contents);
  }
  return directory;
}
