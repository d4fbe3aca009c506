import { loadStarterContent } from '../../../scripts/importer/starterContent';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { STARTER_GUIDES } from '../../../src/domain/guides/starterGuides';
import type { Listing } from '../../../src/domain/listings/listing';
import type { Stop } from '../../../src/domain/schedules/schedule';
import { addDays, getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { requestTicketAs } from '../../fixtures/bookings';
import { createListing, saveReferenceRecords } from '../../fixtures/directory';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser } from '../../fixtures/users';
import { importFile, writeImportFile } from '../../support/importFiles';

function importListings(...rows: string[]) {
  return importFile({
    type: 'listings',
    filePath: writeImportFile(
      ['category,title,phone,area,address', ...rows].join('\n'),
    ),
  });
}

async function importFirstListing(): Promise<Listing> {
  await importListings('pharmacy,Meghna Pharmacy,01000000201,Kachua,Old Road');
  const [listing] = await readRecords<Listing>('listings');
  return listing;
}

const RESPELLED_ROW =
  'ফার্মেসি,MEGHNA  PHARMACY,+880 1000-000201,Kachua,New Road';

beforeEach(() => loadStarterContent());

describe('starter content', () => {
  it('fills an empty backend', async () => {
    expect(await readRecords('categories')).toHaveLength(
      STARTER_CATEGORIES.length,
    );
    expect(await readRecords('guides')).toHaveLength(STARTER_GUIDES.length);
  });

  it('keeps an edited category on a second run', async () => {
    await writeRecord('categories/doctor', { nameEn: 'Physicians' });

    await loadStarterContent();

    expect(await readRecord('categories/doctor')).toMatchObject({
      nameEn: 'Physicians',
    });
  });
});

describe('listings', () => {
  it('creates a listing that is approved, unowned and published', async () => {
    const listing = await importFirstListing();

    expect(listing).toMatchObject({
      status: 'approved',
      ownerId: null,
      lat: null,
    });
    expect(await readPublishedIds()).toEqual([listing.id]);
  });

  it('writes nothing when one row is invalid', async () => {
    const { exitCode } = await importListings(
      'pharmacy,Good Row,01000000201,Kachua,',
      'pharmacy,Bad Row,0100,Kachua,',
    );

    expect(exitCode).toBe(1);
    expect(await readRecords('listings')).toEqual([]);
  });

  it('updates the listing with the same normalised category, title and phone', async () => {
    const { id } = await importFirstListing();

    await importListings(RESPELLED_ROW);

    expect(await readRecords('listings')).toMatchObject([
      { id, address: 'New Road' },
    ]);
  });

  it.each([null, 'provider'])(
    'adds no duplicate of a listing that was entered in the app with ownerId %s',
    async ownerId => {
      await createListing({
        id: 'typed',
        ownerId,
        title: 'Meghna Pharmacy',
        phone: '01000000201',
      });

      await importListings(RESPELLED_ROW);

      expect(await readRecords('listings')).toMatchObject([{ id: 'typed' }]);
    },
  );

  it('keeps a phone that a moderator corrected after an earlier import', async () => {
    const { id } = await importFirstListing();
    await writeRecord(`listings/${id}`, { phone: '01000000202' });

    await importListings(RESPELLED_ROW);

    expect(await readRecords('listings')).toMatchObject([
      { phone: '01000000202' },
    ]);
  });

  it('leaves a claimed listing alone', async () => {
    const { id } = await importFirstListing();
    await writeRecord(`listings/${id}`, { ownerId: 'provider' });

    await importListings(RESPELLED_ROW);

    expect(await readRecords('listings')).toMatchObject([
      { ownerId: 'provider', address: 'Old Road' },
    ]);
  });

  it('keeps a pause and the fields that the file does not state', async () => {
    const { id } = await importFirstListing();
    await writeRecord(`listings/${id}`, {
      status: 'paused',
      description: 'Added by a moderator',
    });

    await importListings(RESPELLED_ROW);

    expect(await readRecord(`listings/${id}`)).toMatchObject({
      status: 'paused',
      description: 'Added by a moderator',
    });
  });
});

it('updates a contact that a moderator created instead of duplicating it', async () => {
  await saveReferenceRecords('emergencyContacts', [
    { id: 'typed', type: 'fire', name: 'Kachua Fire', phone: '01000000102' },
  ]);

  await importFile({
    type: 'contacts',
    filePath: writeImportFile(
      'type,name,phone,area\nfire,Kachua Fire,01000000102,Kachua',
    ),
  });

  expect(await readRecords('emergencyContacts')).toMatchObject([
    { id: 'typed', area: 'kachua' },
  ]);
});

describe('departures', () => {
  const importTemplate = () =>
    importFile({
      type: 'departures',
      filePath: 'docs/templates/departures.csv',
    });

  it('links a departure to imported stops by name', async () => {
    await importFile({ type: 'stops', filePath: 'docs/templates/stops.csv' });

    await importTemplate();

    const stopIds = (await readRecords<Stop>('stops')).map(stop => stop.id);
    expect(await readRecords('departures')).toMatchObject([
      { stopIds: expect.arrayContaining(stopIds) },
    ]);
  });

  it('refuses a row that would invalidate a future booking', async () => {
    const departure = await createDeparture();
    const serviceDate = addDays(getDhakaDate(Date.now()), 2);
    await requestTicketAs(await createTestUser(), {
      departureId: departure.id,
      serviceDate,
      seats: 4,
    });
    const filePath = writeImportFile(
      'mode,operator,route,stops,times,days,fare,seats\nlaunch,MV Test,River,Chandpur > Sadarghat,21:00 > 05:00,daily,200,3',
    );

    const { stderrLines } = await importFile({ type: 'departures', filePath });

    expect(stderrLines[0]).toContain(
      'row 2: would invalidate 1 future booking',
    );
  });

  it('names a stop that has not been imported', async () => {
    const { stderrLines } = await importTemplate();

    expect(stderrLines[0]).toContain(
      'has "চাঁদপুর লঞ্চঘাট", which is not an imported launch stop',
    );
  });
});
