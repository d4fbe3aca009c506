import { publishAllListings } from '../../../functions/src/listingIndex/publisher';
import { storePhoto } from '../../../functions/src/photos/storage';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { getDhakaDate } from '../../../src/domain/time/dhakaTime';
import type { SampleContext } from '../context';
import { saveListings } from '../saveListings';
import { saveReferenceRecords } from '../saveReferenceRecords';
import { createSampleContacts } from './contacts';
import { createSampleEvents } from './events';
import { renderIllustration } from './illustrations';
import { getSampleListings } from './listings';
import {
  expandSampleListing,
  getOwnerId,
  type SampleListing,
} from './sampleListing';

function storeIllustrations(
  sample: SampleListing,
  now: number,
): Promise<string[]> {
  const ownerId = getOwnerId(sample);
  return Promise.all(
    (sample.illustrations ?? []).map(async name =>
      storePhoto(await renderIllustration(name), { ownerId, now }),
    ),
  );
}

/** Loads the categories, contacts, events and listings, and publishes the listing index. */
export async function loadSampleDirectory({
  now,
}: SampleContext): Promise<void> {
  const today = getDhakaDate(now);
  await saveReferenceRecords('categories', STARTER_CATEGORIES);
  await saveReferenceRecords('emergencyContacts', createSampleContacts(now));
  await saveReferenceRecords('events', createSampleEvents(today));

  const listings = await Promise.all(
    getSampleListings(today).map(async sample =>
      expandSampleListing(sample, await storeIllustrations(sample, now), now),
    ),
  );
  await saveListings(listings);
  await publishAllListings(now);
}
