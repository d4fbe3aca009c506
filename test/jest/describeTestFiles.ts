import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Declares the tests of each test file below `directory` in a `describe` block of its own. */
export function describeTestFiles(directory: string): void {
  const fileNames = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => /\.test\.tsx?$/.test(fileName))
    .sort();
  describe.each(fileNames)('%s', fileName => {
    require(path.join(directory, fileName));
  });
}
