import { createDryRunReader } from './dryRunReader';
import {
  COLLECTIONS_BY_IMPORT_TYPE,
  createFormat,
  type ImportType,
} from './formats';
import { parseFile } from './parseFile';
import { assertProjectConfigured } from './project';

export interface ImportOptions {
  type: ImportType;
  filePath: string;
  isDryRun?: boolean;
  shouldSkipInvalid?: boolean;
  categoriesPath?: string;
}

/** Loaded on demand, so that a dry run needs neither credentials nor the Admin SDK. */
function loadBackend() {
  assertProjectConfigured();
  return import('./backend');
}

/** Resolves the exit status. Results go to `output.log`; problems and progress to `output.error`. */
export async function runImport(
  options: ImportOptions,
  output: Pick<Console, 'log' | 'error'>,
): Promise<number> {
  const backend = options.isDryRun ? null : await loadBackend();
  const readCollection =
    backend?.readCollection ??
    (await createDryRunReader(options.categoriesPath));
  const { parsedRows, problems, warnings } = await parseFile(
    options.filePath,
    await createFormat(options.type, readCollection, backend?.readListingKeys),
    options.type === 'departures' ? backend?.findBookingConflict : undefined,
  );

  warnings.forEach(warning => output.error(`warning: ${warning}`));
  problems.forEach(problem => output.error(`error: ${problem}`));
  if (problems.length > 0 && !options.shouldSkipInvalid) {
    output.error(
      'Nothing was written. Correct these rows, or pass --skip-invalid to import the others.',
    );
    return 1;
  }

  if (!backend) {
    output.log(
      JSON.stringify(
        parsedRows.map(({ record }) => record),
        null,
        2,
      ),
    );
    return 0;
  }
  const counts = await backend.writeRecords(
    COLLECTIONS_BY_IMPORT_TYPE[options.type],
    parsedRows.map(({ fields }) => fields),
    output.error,
  );
  const claimedText =
    counts.claimed > 0
      ? `, ${counts.claimed} claimed by an owner and left alone`
      : '';
  output.log(
    `${options.type}: ${counts.created} created, ${counts.updated} updated, ${counts.unchanged} unchanged${claimedText}`,
  );
  return 0;
}
