import {
  deletePhotosByOwner,
  readPhotoBytes,
} from '../../../functions/src/photos/storage';
import { referenceContracts } from '../../../src/domain/reference/contracts';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { callAs } from '../../fixtures/callables';
import { runMaintenance } from '../../fixtures/maintenance';
import { createPhoto } from '../../fixtures/photos';
import { createTestUser, type TestUser } from '../../fixtures/users';

let moderator: TestUser;
let photoId: string;

function savePlace(photos: string[]) {
  return callAs(moderator, referenceContracts.places.save, {
    record: { id: 'lake', name: 'Lake', area: 'kachua', photos },
  });
}

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
  photoId = await createPhoto(moderator.id);
  await savePlace([photoId]);
});

it("keeps a place's photo after its uploader's account is purged", async () => {
  await deletePhotosByOwner(moderator.id);
  await runMaintenance(Date.now() + 2 * DAY_MS);

  expect(await readPhotoBytes(photoId, 'display')).not.toBeNull();
});

it('deletes a photo a day after it is removed from the place', async () => {
  await savePlace([]);

  await runMaintenance(Date.now() + 2 * DAY_MS);

  expect(await readPhotoBytes(photoId, 'display')).toBeNull();
});

it("refuses another account's photo", async () => {
  await expect(
    savePlace([await createPhoto('resident')]),
  ).rejects.toMatchObject({ code: 'common.notFound' });
});
