import { readRecord, readRecords } from '../../fixtures/documents';
import { createBride, getBirthDateForAge } from '../../fixtures/matrimony';
import { createTestImage } from '../../fixtures/photos';
import { createTestUser } from '../../fixtures/users';
import { renderApp, type TestApp } from '../../support/renderApp';

const FORM_LINK = 'matrimony/edit-profile';
const PROFILE_LINK = 'matrimony?tab=profile';

async function fillProfileForm(app: TestApp, birthDate = '2000-01-01') {
  app.device.pickedDates.push(birthDate);
  await app.press('Groom', 'radio');
  await app.fill('Name to show', 'Tanvir');
  await app.press(/^Birth date/);
  await app.press(/^Religion/);
  await app.press('Islam', 'radio');
  await app.press(/^Education/);
  await app.press('Diploma', 'radio');
}

it('explains privacy to a guest and shows no profiles', async () => {
  await createBride();

  const app = await renderApp({ link: 'matrimony' });

  expect(await app.findByText('Your number stays private')).toBeOnTheScreen();
  expect(app.queryByText(/Sadia/)).not.toBeOnTheScreen();
});

it('lets a resident browse once they have created a profile', async () => {
  await createBride();
  const app = await renderApp({
    link: 'matrimony',
    user: await createTestUser(),
  });

  await app.press('Create my profile');
  await fillProfileForm(app);
  await app.press('Save');

  expect(await app.findByText('Sadia, 26')).toBeOnTheScreen();
});

it('stores and shows the picked birth date on a phone in a time zone behind UTC', async () => {
  const user = await createBride();
  const app = await renderApp({
    link: PROFILE_LINK,
    user,
    device: { pickedDates: ['1995-01-01'] },
  });

  await app.press('Edit profile');
  await app.press(/^Birth date/);
  await app.findByText('1 January 1995');
  await app.press('Save');
  await app.findByText('Saved');

  expect(new Date().getTimezoneOffset()).toBeGreaterThan(0);
  expect(await readRecord(`matrimonyProfiles/${user.id}`)).toMatchObject({
    birthDate: '1995-01-01',
  });
});

it('shows the age and phone number errors beside their fields', async () => {
  const app = await renderApp({
    link: FORM_LINK,
    user: await createTestUser(),
  });

  await fillProfileForm(app, getBirthDateForAge(17));
  await app.fill('About you', 'Call 01000-000001');
  await app.press('Save');

  expect(await app.findByText(/You must be 18 or older/)).toBeOnTheScreen();
  expect(app.getByText(/Remove the phone number/)).toBeOnTheScreen();
});

it('keeps the input after a lost response, and a retry makes one profile', async () => {
  const app = await renderApp({
    link: FORM_LINK,
    user: await createTestUser(),
  });
  await fillProfileForm(app);

  app.dropNextCallableResponse();
  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('matrimonyProfiles')).toMatchObject([
    { displayName: 'Tanvir', education: 'diploma' },
  ]);
});

it('saves a new photo as private', async () => {
  const user = await createBride();
  const image = await createTestImage().toBuffer();
  const photos = [
    { uri: `data:image/jpeg;base64,${image.toString('base64')}` },
  ];
  const app = await renderApp({
    link: FORM_LINK,
    user,
    device: { pickedPhotos: [{ status: 'picked', photos }] },
  });

  await app.press(/Gallery/);
  await app.findByText('Show my photo to all members');
  await app.press('Save');

  await app.findByText('Saved');
  expect(await readRecord(`matrimonyProfiles/${user.id}`)).toMatchObject({
    photo: expect.any(String),
    isPhotoPublic: false,
  });
});

it('hides the profile with the visibility switch', async () => {
  const user = await createBride();
  const app = await renderApp({ link: PROFILE_LINK, user });

  await app.press('Show my profile', 'switch');

  await app.findByRole('switch', { checked: false });
  expect(await readRecord(`matrimonyProfiles/${user.id}`)).toMatchObject({
    isListed: false,
  });
});

it('returns to the introduction after the profile is deleted', async () => {
  const app = await renderApp({
    link: PROFILE_LINK,
    user: await createBride(),
  });

  await app.press('Delete matrimony profile');
  await app.press('Delete');

  expect(await app.findByText('Create my profile')).toBeOnTheScreen();
});
