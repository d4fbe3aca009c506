import { waitFor } from '@testing-library/react-native';
import {
  addDays,
  getDhakaDate,
  HOUR_MS,
} from '../../../src/domain/time/dhakaTime';
import {
  createDonor,
  postBloodRequest,
  seedDonors,
} from '../../fixtures/blood';
import { readRecords } from '../../fixtures/documents';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { renderApp, renderApps, type TestApp } from '../../support/renderApp';

const NETWORK_ERROR = 'Check your connection and try again.';
let requester: TestUser;

async function fillRequestForm(app: TestApp) {
  app.device.pickedDates.push(addDays(getDhakaDate(Date.now()), 2));
  app.device.pickedTimes.push('10:30');
  await app.press('B+', 'radio');
  await app.fill('Number of bags', '২');
  await app.fill('Hospital or clinic', 'General Hospital');
  await app.press(/^Needed on/);
  await app.press(/^Needed by/);
  await app.findByText('10:30 am');
}

beforeEach(async () => {
  requester = await createTestUser();
});

it('shows how many donors were told of a new request', async () => {
  await seedDonors([{}, {}]);
  const app = await renderApp({ link: 'blood', user: requester });

  await app.press('Post a request');
  await app.findByText('Request blood');
  await fillRequestForm(app);
  await app.press('Post request');

  expect(await app.findByText('2 donors were told')).toBeOnTheScreen();
});

it('keeps the input after a lost response, and a retry makes one request', async () => {
  const app = await renderApp({ link: 'blood/new-request', user: requester });
  await fillRequestForm(app);

  app.dropNextCallableResponse();
  await app.press('Post request');
  await app.findByText(NETWORK_ERROR);
  expect(app.getByDisplayValue('General Hospital')).toBeOnTheScreen();
  await app.press('Try again');

  await app.findByText('Who has answered');
  expect(await readRecords('bloodRequests')).toHaveLength(1);
});

it('disables posting offline', async () => {
  const app = await renderApp({
    link: 'blood/new-request',
    device: { isConnected: false },
  });

  expect(
    await app.findByRole('button', { name: 'Post request', disabled: true }),
  ).toBeOnTheScreen();
});

it('lets both sides call after "I can donate"', async () => {
  const link = `blood/requests/${await postBloodRequest(requester)}`;
  const donor = await createDonor();
  const [donorApp, requesterApp] = await renderApps(
    { link, user: donor },
    { link, user: requester },
  );
  await requesterApp.findByText(/Nobody has answered/);

  await donorApp.press('I can donate');
  await donorApp.press('Yes, share my number');
  await donorApp.press(`Call ${requester.name}`);
  await requesterApp.press(`Call ${donor.name}`);

  expect(donorApp.device.dialledPhones).toEqual([requester.phone]);
  expect(requesterApp.device.dialledPhones).toEqual([donor.phone]);
});

it('shows the requester after "I can donate" when the response is lost', async () => {
  const link = `blood/requests/${await postBloodRequest(requester)}`;
  const app = await renderApp({ link, user: await createDonor() });
  await app.press('I can donate');

  app.dropNextCallableResponse();
  await app.press('Yes, share my number');
  await app.findByText(NETWORK_ERROR);

  expect(await app.findByText(requester.name)).toBeOnTheScreen();
  expect(await readRecords('bloodResponses')).toHaveLength(1);
});

it('shows a request as closed when the response to closing it is lost', async () => {
  const link = `blood/requests/${await postBloodRequest(requester)}`;
  const app = await renderApp({ link, user: requester });
  await app.press('Not needed');

  app.dropNextCallableResponse();
  await app.press('Close request');
  await app.findByText(NETWORK_ERROR);

  expect(await app.findByText('Closed')).toBeOnTheScreen();
});

it('removes a fulfilled request from the list', async () => {
  await postBloodRequest(requester);
  const app = await renderApp({ link: 'blood?tab=requests', user: requester });

  await app.press(/General Hospital/);
  await app.press('Blood found');
  await app.press('Mark as fulfilled');
  await app.findByText('Fulfilled');
  await app.press('Back');

  expect(
    await app.findByText('Nobody is asking for blood now'),
  ).toBeOnTheScreen();
});

it('shows a request as closed once neededBy has passed, before the scheduled job runs', async () => {
  const requestId = await postBloodRequest(
    requester,
    { neededBy: Date.now() - HOUR_MS },
    Date.now() - 2 * HOUR_MS,
  );

  const app = await renderApp({
    link: `blood/requests/${requestId}`,
    user: await createDonor(),
  });

  expect(await app.findByText('Closed')).toBeOnTheScreen();
  expect(app.queryByText('I can donate')).not.toBeOnTheScreen();
});

it('shares a request as text with its link', async () => {
  const link = `blood/requests/${await postBloodRequest(requester)}`;
  const app = await renderApp({ link });

  await app.press('Share this request');

  await waitFor(() => expect(app.device.sharedTexts).toHaveLength(1));
  expect(app.device.sharedTexts[0]).toContain(
    'B+ blood needed: 2 bags\nHospital: General Hospital, Chandpur Sadar',
  );
  expect(app.device.sharedTexts[0]).toContain(`mohona://${link}`);
});
