import {
  RATE_LIMIT_COLLECTION,
  readRemainingQuota,
} from '../../../functions/src/core/quotas';
import { PHOTO_QUOTA } from '../../../functions/src/photos/uploadPhoto';
import { uploadPhotoContract } from '../../../src/domain/photos/contracts';
import { MAX_PHOTO_BYTES } from '../../../src/domain/photos/photo';
import { callAs } from '../../fixtures/callables';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { createTestImage } from '../../fixtures/photos';
import { createTestUser, type TestUser } from '../../fixtures/users';

let user: TestUser;
let jpegBytes: Buffer;

beforeEach(async () => {
  user = await createTestUser();
  jpegBytes = await createTestImage().toBuffer();
});

function uploadBytes(bytes: Buffer, uploadId = 'upload', caller = user) {
  return callAs(caller, uploadPhotoContract, {
    uploadId,
    base64: bytes.toString('base64'),
  });
}

describe('uploadPhoto', () => {
  it('stores a photo that belongs to the caller', async () => {
    const { photoId } = await uploadBytes(jpegBytes);

    expect(await readRecords('photos')).toMatchObject([
      { id: photoId, ownerId: user.id },
    ]);
  });

  it('accepts a file of exactly 5 MB', async () => {
    await expect(
      uploadBytes(Buffer.concat([jpegBytes], MAX_PHOTO_BYTES)),
    ).resolves.toHaveProperty('photoId');
  });

  it('rejects a file of one byte more than 5 MB', async () => {
    await expect(
      uploadBytes(Buffer.concat([jpegBytes], MAX_PHOTO_BYTES + 1)),
    ).rejects.toMatchObject({ code: 'common.photoTooLarge' });
  });

  it('returns the same photoId for a retry', async () => {
    expect(await uploadBytes(jpegBytes)).toEqual(await uploadBytes(jpegBytes));
  });

  it('does not count a retry toward the quota', async () => {
    await uploadBytes(jpegBytes);
    await uploadBytes(jpegBytes);

    expect(await readRemainingQuota(PHOTO_QUOTA, user.id, Date.now())).toBe(99);
  });

  it('returns another photoId when an uploadId is reused with other content', async () => {
    const otherBytes = await createTestImage(50, 50).toBuffer();

    expect(await uploadBytes(jpegBytes)).not.toEqual(
      await uploadBytes(otherBytes),
    );
  });

  it('returns another photoId when another account sends the same request', async () => {
    const otherUser = await createTestUser();

    expect(await uploadBytes(jpegBytes)).not.toEqual(
      await uploadBytes(jpegBytes, 'upload', otherUser),
    );
  });

  it('rejects the 101st photo of a day', async () => {
    await uploadBytes(jpegBytes, 'upload-1');
    const [counter] = await readRecords<{ id: string }>(RATE_LIMIT_COLLECTION);
    await writeRecord(`${RATE_LIMIT_COLLECTION}/${counter.id}`, {
      usedCount: 99,
    });
    await uploadBytes(jpegBytes, 'upload-100');

    await expect(uploadBytes(jpegBytes, 'upload-101')).rejects.toMatchObject({
      code: 'common.dailyLimit',
      params: { limit: 100 },
    });
  });
});
