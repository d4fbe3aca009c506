import { db } from '../../../functions/src/core/admin';
import {
  markPhotosAttached,
  storePhoto,
} from '../../../functions/src/photos/storage';
import { STARTER_GUIDES } from '../../../src/domain/guides/starterGuides';
import type { SampleContext } from '../context';
import { renderIllustration } from '../directory/illustrations';
import { saveReferenceRecords } from '../saveReferenceRecords';
import { SAMPLE_PLACES } from './places';

export async function loadSampleContent({ now }: SampleContext): Promise<void> {
  const batch = db.batch();
  const places = await Promise.all(
    SAMPLE_PLACES.map(async ({ illustrations, ...place }) => {
      const photos = await Promise.all(
        illustrations.map(async name =>
          storePhoto(await renderIllustration(name), { ownerId: null, now }),
        ),
      );
      markPhotosAttached(batch, photos, `places/${place.id}`);
      return { ...place, photos };
    }),
  );
  await batch.commit();
  await saveReferenceRecords('places', places);
  await saveReferenceRecords('guides', STARTER_GUIDES);
}
