import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { readRecords } from '../../fixtures/documents';
import {
  createAcceptedInterest,
  createBride,
  createGroom,
  getBirthDateForAge,
  performInterestAction,
  seedProfiles,
  type TestMember,
} from '../../fixtures/matrimony';
import { renderApp, renderApps } from '../../support/renderApp';

const { formatPhone } = createLanguageFormatter('en');
let bride: TestMember;
let groom: TestMember;

const openBrideAsGroom = () =>
  renderApp({ link: `matrimony/members/${bride.memberId}`, user: groom });

beforeEach(async () => {
  [bride, groom] = await Promise.all([createBride(), createGroom()]);
});

it('acceptance 8: hides the phone until the interest is accepted, then shows it to both', async () => {
  const [groomApp, brideApp] = await renderApps(
    { link: 'matrimony', user: groom },
    { link: 'matrimony?tab=interests', user: bride },
  );
  await brideApp.findByText('No interest is waiting for your answer');

  await groomApp.press('Send interest: Sadia');
  await groomApp.findByText('Waiting for an answer');
  await brideApp.findByText('Tanvir, 26');
  expect(groomApp.queryByText(formatPhone(bride.phone!))).not.toBeOnTheScreen();
  expect(brideApp.queryByText(formatPhone(groom.phone!))).not.toBeOnTheScreen();

  await brideApp.press('Accept: Tanvir');
  await brideApp.press('Yes, accept');
  expect(
    await brideApp.findByText(formatPhone(groom.phone!)),
  ).toBeOnTheScreen();
  expect(
    await groomApp.findByText(formatPhone(bride.phone!)),
  ).toBeOnTheScreen();
});

it('shows the phone on an open profile once its member accepts', async () => {
  await performInterestAction(groom, 'send', bride);
  const app = await openBrideAsGroom();
  await app.findByText('Waiting for an answer');

  await performInterestAction(bride, 'accept', groom);

  expect(await app.findByText(formatPhone(bride.phone!))).toBeOnTheScreen();
});

it('calls a member from the accepted interests', async () => {
  await createAcceptedInterest(groom, bride);
  const app = await renderApp({ link: 'matrimony?tab=interests', user: groom });

  await app.press('Accepted', 'radio');
  await app.press('Call Sadia');

  expect(app.device.dialledPhones).toEqual([bride.phone]);
});

it('shows an interest as sent, and counts it once, when the response is lost', async () => {
  const app = await openBrideAsGroom();
  await app.findByText('20 of 20 interests left today');

  app.dropNextCallableResponse();
  await app.press('Send interest: Sadia');

  expect(await app.findByText('Waiting for an answer')).toBeOnTheScreen();
  expect(await readRecords('interests')).toHaveLength(1);
});

it('lowers the number of interests left today', async () => {
  const app = await renderApp({ link: 'matrimony', user: groom });

  await app.press('Send interest: Sadia');

  expect(
    await app.findByText('19 of 20 interests left today'),
  ).toBeOnTheScreen();
});

it('shows a declined sender no way to send again', async () => {
  await performInterestAction(groom, 'send', bride);
  const brideApp = await renderApp({
    link: 'matrimony?tab=interests',
    user: bride,
  });
  await brideApp.press('Decline: Tanvir');
  await brideApp.press('Yes, decline');
  await brideApp.findByText('No interest is waiting for your answer');

  const groomApp = await openBrideAsGroom();

  expect(await groomApp.findByText('Not accepted')).toBeOnTheScreen();
  expect(groomApp.queryByText('Send interest')).not.toBeOnTheScreen();
});

it('hides the phone after an accepted interest is withdrawn', async () => {
  await createAcceptedInterest(groom, bride);
  const app = await openBrideAsGroom();

  await app.press('Withdraw: Sadia');
  await app.press('Yes, withdraw');

  await app.findByText('Phone shown once accepted');
  expect(app.queryByText(formatPhone(bride.phone!))).not.toBeOnTheScreen();
});

it('filters by religion and by an age typed in Bangla digits', async () => {
  await seedProfiles([
    {
      displayName: 'Puja',
      religion: 'hinduism',
      birthDate: getBirthDateForAge(24),
    },
    {
      displayName: 'Rupa',
      religion: 'hinduism',
      birthDate: getBirthDateForAge(31),
    },
  ]);
  const app = await renderApp({ link: 'matrimony', user: groom });

  await app.press('Religion');
  await app.press('Hinduism', 'radio');
  await app.press('Age');
  await app.fill('Oldest', '৩০');
  await app.press('Show profiles');

  await app.findByText('Age 18–30');
  await app.findByText('Puja, 24');
  expect(app.queryByText(/Rupa|Sadia/)).not.toBeOnTheScreen();
});

it('removes a blocked member from the results', async () => {
  const app = await renderApp({ link: 'matrimony', user: groom });

  await app.press(/Sadia, 26/);
  await app.press('Block');
  await app.press('Yes, block');

  expect(await app.findByText('No profiles found')).toBeOnTheScreen();
});

it('makes one report when it is sent again after a lost response', async () => {
  const app = await openBrideAsGroom();
  await app.findByText('20 of 20 interests left today');
  await app.press('Report');
  await app.press('Asked for money', 'radio');

  app.dropNextCallableResponse();
  await app.press('Send report');
  await app.findByText('Check your connection and try again.');
  await app.press('Send report');

  await app.findByText('Report sent. Thank you.');
  expect(await readRecords('personReports')).toMatchObject([
    { reportedUserId: bride.id, reason: 'Asked for money' },
  ]);
});
