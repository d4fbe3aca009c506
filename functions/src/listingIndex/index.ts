import { onDocumentWritten } from 'firebase-functions/firestore';
import { publishListing } from './publisher';
import { shouldPublishChange } from './trigger';

export const onListingWritten = onDocumentWritten(
  { document: 'listings/{listingId}', retry: true },
  async ({ data, params }) => {
    // An oversized event arrives without `data`.
    if (!data || shouldPublishChange(data.before.data(), data.after.data())) {
      await publishListing(params.listingId);
    }
  },
);
