import { MAX_PHOTO_BYTES } from '../../../src/domain/photos/photo';
import type { LocalPhoto } from '../../../src/platform/types';
import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createLocalPhoto, readListing } from '../../fixtures/posting';
import { createTestUser } from '../../fixtures/users';
import { renderApp, type TestApp } from '../../support/renderApp';

async function openPhotoStep(photos: string[] = []): Promise<TestApp> {
  const [user] = await Promise.all([createTestUser(), loadStarterCategories()]);
  await createListing({
    id: 'listing',
    ownerId: user.id,
    status: 'pending',
    photos,
  });
  const app = await renderApp({ user, link: 'post/listing' });
  await app.press('Next: photos');
  await app.fill('Address', 'Mission Road');
  return app;
}

function pickPhotos(app: TestApp, photos: LocalPhoto[]) {
  app.device.pickedPhotos.push({ status: 'picked', photos });
  return app.press('Gallery');
}

async function submitPhotos(app: TestApp) {
  await app.press('Next: check');
  await app.press('Submit');
  await app.findByText('Pending');
  return (await readListing('listing'))?.photos;
}

it('submits every picked photo', async () => {
  const app = await openPhotoStep();

  await pickPhotos(app, [await createLocalPhoto(), await createLocalPhoto()]);
  await app.findByText('Make cover');

  expect(await submitPhotos(app)).toHaveLength(2);
});

it('stores the order after a removal and a new cover', async () => {
  const app = await openPhotoStep(['first', 'second', 'third']);

  await app.press('Remove photo 2');
  await app.press('Make cover: photo 2');

  expect(await submitPhotos(app)).toEqual(['third', 'first']);
});

it('stores one photo when an upload is retried after a lost response', async () => {
  const app = await openPhotoStep();
  app.dropNextCallableResponse();
  await pickPhotos(app, [await createLocalPhoto()]);

  await app.press('Try again: photo 1');

  await app.findByText('Cover photo');
  expect(await readRecords('photos')).toHaveLength(1);
});

it('stays on the step until a failed upload is removed', async () => {
  const app = await openPhotoStep();
  app.setFunctionsReachable(false);
  await pickPhotos(app, [await createLocalPhoto()]);
  await app.findByText('Check your connection and try again.');

  await app.press('Next: check');
  await app.findByText(/^Some photos are not uploaded yet/);
  await app.press('Remove photo 1');
  await app.press('Next: check');

  expect(await app.findByText('Check and send')).toBeOnTheScreen();
});

it.each([
  {
    description: 'a non-image',
    photoIds: [],
    base64Length: 40,
    expectedMessage: /^This file is not a photo/,
  },
  {
    description: 'an oversized photo',
    photoIds: [],
    base64Length: 2 * MAX_PHOTO_BYTES,
    expectedMessage: /^This photo is larger than 5 MB/,
  },
  {
    description: 'a ninth photo',
    photoIds: [...'abcdefgh'],
    base64Length: 40,
    expectedMessage: /^You can add up to 8 photos/,
  },
])(
  'refuses $description and keeps the form',
  async ({ photoIds, base64Length, expectedMessage }) => {
    const app = await openPhotoStep(photoIds);

    await pickPhotos(app, [
      { uri: `data:image/jpeg;base64,${'A'.repeat(base64Length)}` },
    ]);

    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getByDisplayValue('Mission Road')).toBeOnTheScreen();
  },
);
