/** `npm run import`: fills a district from a spreadsheet. See docs/importing.md. */
import { parseArgs } from 'node:util';
import { ImportError } from './importer/errors';
import {
  COLLECTIONS_BY_IMPORT_TYPE,
  type ImportType,
} from './importer/formats';
import { runImport } from './importer/runImport';

const IMPORT_TYPES = Object.keys(COLLECTIONS_BY_IMPORT_TYPE) as ImportType[];
const USAGE = `usage: npm run import -- <${IMPORT_TYPES.join('|')}> <file> [--dry-run] [--skip-invalid] [--categories <file>]`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      'skip-invalid': { type: 'boolean' },
      categories: { type: 'string' },
    },
  });
  const [typeName, filePath, ...extraArguments] = positionals;
  const type = IMPORT_TYPES.find(name => name === typeName);
  if (!type || !filePath || extraArguments.length > 0) {
    throw new ImportError(USAGE);
  }
  process.exitCode = await runImport(
    {
      type,
      filePath,
      isDryRun: values['dry-run'],
      shouldSkipInvalid: values['skip-invalid'],
      categoriesPath: values.categories,
    },
    console,
  );
}

main().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
