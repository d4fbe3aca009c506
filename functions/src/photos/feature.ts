import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import type { ServerFeature } from '../core/feature';
import { deletePhotosByOwner, deletePhotosUnattachedSince } from './storage';
import { uploadPhoto } from './uploadPhoto';

export const photosFeature: ServerFeature = {
  callables: [uploadPhoto],
  maintenanceSteps: {
    deleteUnattachedPhotos: now => deletePhotosUnattachedSince(now - DAY_MS),
  },
  accountHooks: { purge: deletePhotosByOwner },
};
