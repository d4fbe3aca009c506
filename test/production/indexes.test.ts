import { EMULATOR_HOST, ports } from '../../dev/emulators/environment';
import { fetchFromEmulator } from '../../dev/emulators/fetchFromEmulator';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/settings';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(
      ({ fieldPath, order, arrayConfig }) =>
        `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${queryScope} ${collectionGroup}: ${fieldTexts.join(', ')}`;
}

/** The emulator runs a query without an index, but reports the one that production would use. */
async function fetchUsedIndexes(): Promise<Index[]> {
  const database = `projects/${EMULATOR_PROJECT_ID}/databases/(default)`;
  const response = await fetchFromEmulator(
    `http://${EMULATOR_HOST}:${ports.firestore}/emulator/v1/projects/${EMULATOR_PROJECT_ID}:indexUsage?database=${database}`,
    { method: 'GET' },
  );
  expect(response.status).toBe(200);
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  // A name ends in `/collectionGroups/<id>/indexes/_`.
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.split('/').at(-3)!,
  }));
}

function findOverride(path: string) {
  return fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      `${collectionGroup}.${fieldPath}` === path,
  );
}

it('declares every index that the queries of the earlier test layers used', async () => {
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
      fieldIndexes.map(({ queryScope, order }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, order }],
      })),
  );
  const declaredIndexes = [...indexes, ...singleFieldIndexes].map(formatIndex);

  const usedIndexes = (await fetchUsedIndexes()).map(formatIndex);

  expect(usedIndexes.filter(index => !declaredIndexes.includes(index))).toEqual(
    [],
  );
});

it.each([
  'listingIndex.summaries',
  'photoFiles.bytes',
  'listings.description',
  'messages.body',
  'matrimonyProfiles.about',
  'places.history',
])('exempts the large field %s from indexing', path => {
  expect(findOverride(path)?.indexes).toEqual([]);
});

it.each([
  'availability',
  'listingHolds',
  'notifications',
  'personReports',
  'phoneCodes',
  'rateLimits',
  'reports',
  'suspensions',
])('deletes expired documents of %s', collection => {
  expect(findOverride(`${collection}.expiresAt`)?.ttl).toBe(true);
});
