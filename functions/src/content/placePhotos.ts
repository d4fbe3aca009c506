import type { Place } from '../../../src/domain/places/place';
import {
  assertPhotosOwned,
  clearPhotoOwner,
  markPhotosAttached,
  markPhotosUnattached,
} from '../photos/storage';
import type { EditorHooks } from '../reference/editorCallables';

/** A place's photos pass from the moderator who uploaded them to the district. */
export const placeEditorHooks: EditorHooks<Place> = {
  async beforeSave(
    { id, photos },
    previousPlace,
    { transaction, moderatorId, now },
  ) {
    const previousPhotos = previousPlace?.photos ?? [];
    const addedIds = photos.filter(
      photoId => !previousPhotos.includes(photoId),
    );
    const removedIds = previousPhotos.filter(
      photoId => !photos.includes(photoId),
    );
    await assertPhotosOwned(transaction, addedIds, moderatorId);
    markPhotosAttached(transaction, addedIds, `places/${id}`);
    clearPhotoOwner(transaction, addedIds);
    markPhotosUnattached(transaction, removedIds, `places/${id}`, now);
  },
  beforeDelete({ id, photos }, { transaction, now }) {
    markPhotosUnattached(transaction, photos, `places/${id}`, now);
  },
};
