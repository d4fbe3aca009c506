import { ONLINE_TIMEOUT_MS } from '../../../src/domain/messages/presence';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/domain/time/dhakaTime';
import { writeRecord } from '../../fixtures/documents';
import {
  createPresence,
  createThread,
  postMessage,
} from '../../fixtures/messages';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { COMPOSER_LABEL, sendChatMessage } from '../../support/chatActions';
import { sortByListOrder } from '../../support/listQueries';
import { renderApp, renderApps } from '../../support/renderApp';

const AGENT_ONLINE_TEXT = 'An agent is online now';
const NO_AGENT_TEXT = /^No agent is online/;

let resident: TestUser;
let agent: TestUser;

beforeEach(async () => {
  [resident, agent] = await Promise.all([
    createTestUser(),
    createTestUser({ role: 'support' }),
  ]);
});

function createSupportThread(user = resident) {
  return createThread({ resident: user, messages: [[user, 'I need help']] });
}

it('acceptance 12: shows the message of an agent to the resident without a refresh', async () => {
  const [residentApp, agentApp] = await renderApps(
    { link: 'support', user: resident },
    { link: 'support/queue', user: agent },
  );
  await residentApp.press('Chat with us');
  await sendChatMessage(residentApp, 'My shop is missing');
  await agentApp.press(/My shop is missing/);

  await sendChatMessage(agentApp, 'What is its name?');

  expect(await residentApp.findByText('What is its name?')).toBeOnTheScreen();
});

it('shows typing on the other side until it expires, even with a fast phone clock', async () => {
  const thread = await createSupportThread();
  const [residentApp, agentApp] = await renderApps(
    {
      link: 'support/chat',
      user: resident,
      device: { clockOffsetMs: HOUR_MS },
    },
    { link: `threads/${thread.id}`, user: agent },
  );
  await residentApp.findByText('I need help');
  await agentApp.findByText('Online');

  await agentApp.fill(COMPOSER_LABEL, 'One mom');

  expect(await residentApp.findByText('Typing…')).toBeOnTheScreen();
  expect(await residentApp.findByText('Online')).toBeOnTheScreen();
});

it('shows support as online while an agent has the app open on Home', async () => {
  const [residentApp] = await renderApps(
    { link: 'support', user: resident },
    { user: agent },
  );

  expect(await residentApp.findByText(AGENT_ONLINE_TEXT)).toBeOnTheScreen();
});

it('stops showing an agent as online when the heartbeat of a killed app expires', async () => {
  const lastHeartbeatAt = Date.now();
  await createPresence(null, agent, lastHeartbeatAt);
  const clock = {
    now: () => lastHeartbeatAt + ONLINE_TIMEOUT_MS - 3 * SECOND_MS,
  };

  const app = await renderApp({
    link: 'support',
    user: resident,
    adapters: { clock },
  });

  await app.findByText(AGENT_ONLINE_TEXT);
  expect(await app.findByText(NO_AGENT_TEXT)).toBeOnTheScreen();
});

it('takes a message and offers common questions when no agent is online', async () => {
  const app = await renderApp({ link: 'support/chat', user: resident });
  await app.findByText(NO_AGENT_TEXT);

  await sendChatMessage(app, 'Please call me');
  await app.findByLabelText('Sent');
  await app.press('Common questions');

  expect(await app.findByText('Is my booking confirmed?')).toBeOnTheScreen();
});

it('shows an answer to a guest without a network', async () => {
  const app = await renderApp({
    link: 'support',
    device: { isConnected: false },
  });

  await app.press(/Does Mohona cost anything/);

  expect(await app.findByText(/the app takes no payments/)).toBeOnTheScreen();
});

it('lists the queue longest wait first, with the waiting time', async () => {
  const now = Date.now();
  for (const waitMinutes of [5, 90, 20]) {
    const { id } = await createSupportThread(await createTestUser());
    await writeRecord(`threads/${id}`, {
      waitingSinceAt: now - waitMinutes * MINUTE_MS,
    });
  }

  const app = await renderApp({
    link: 'support/queue',
    user: agent,
    adapters: { clock: { now: () => now } },
  });

  const badges = sortByListOrder(await app.findAllByText(/^Waiting \d/));
  expect(badges.map(badge => badge.props.children)).toEqual([
    'Waiting 1 hour 30 min',
    'Waiting 20 min',
    'Waiting 5 min',
  ]);
});

it('reopens a resolved thread when the resident writes again', async () => {
  const thread = await createSupportThread();
  const app = await renderApp({ link: `threads/${thread.id}`, user: agent });
  await app.press('Mark resolved');
  await app.findByText('Resolved');

  await postMessage(thread, resident, 'It happened again');

  expect(await app.findByText('Waiting')).toBeOnTheScreen();
});
