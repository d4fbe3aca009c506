import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Matches `collection('users')`, `doc(firestore, 'users', …)` and `X_COLLECTION = 'users'`. */
const COLLECTION_USE_PATTERN =
  /(?:\b(?:collection|collectionGroup|doc)\((?:[\w.]+, )?|_COLLECTION = )['`](\w+)/g;
const RULES_MATCH_PATTERN = /match \/(?!databases)(\w+)\//g;

function readSources(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

const matches = [
  ...['functions/src', 'src', 'scripts'].flatMap(directory => [
    ...readSources(directory).matchAll(COLLECTION_USE_PATTERN),
  ]),
  ...readFileSync('firestore.rules', 'utf8').matchAll(RULES_MATCH_PATTERN),
];
const collections = [...new Set(matches.map(([, collection]) => collection))];
const testedPaths = readSources('test/rules').match(/'\w+(\/[\w-]+)+'/g);

it.each(collections)('has rules tests for a document of %s', collection => {
  expect(testedPaths).toContainEqual(
    expect.stringMatching(`['/]${collection}/[^/]+'`),
  );
});
