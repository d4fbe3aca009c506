import { ImportError } from './errors';

/** Without a project, the Admin SDK would look for a cloud metadata server and fail slowly. */
export function assertProjectConfigured(): void {
  if (!process.env.GOOGLE_CLOUD_PROJECT) {
    throw new ImportError(
      'set GOOGLE_CLOUD_PROJECT to the Firebase project id; see docs/importing.md',
    );
  }
}
