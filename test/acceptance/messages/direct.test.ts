import { act, fireEvent, waitFor, within } from '@testing-library/react-native';
import { AppState, FlatList } from 'react-native';
import type { Listing } from '../../../src/domain/listings/listing';
import { MESSAGE_PAGE_SIZE } from '../../../src/domain/messages/message';
import type { Thread } from '../../../src/domain/messages/thread';
import { createListing } from '../../fixtures/directory';
import { readRecords, writeRecord } from '../../fixtures/documents';
import {
  createThread,
  postMessage,
  readMessages,
  readThread,
} from '../../fixtures/messages';
import { createTestUser, type TestUser } from '../../fixtures/users';
import {
  renderApp,
  renderApps,
  restartApp,
  type TestApp,
} from '../../support/renderApp';
import { COMPOSER_LABEL, sendChatMessage } from '../../support/chatActions';

const LISTING_LINK = 'listings/meghna';
const NETWORK_ERROR = 'Check your connection and try again.';
const THREAD_LIST_LINK = 'activity?tab=messages';

let resident: TestUser;
let provider: TestUser;
let listing: Listing;

beforeEach(async () => {
  [resident, provider] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
  listing = await createListing({
    id: 'meghna',
    title: 'Meghna Pharmacy',
    ownerId: provider.id,
  });
});

async function openFromListing(user?: TestUser): Promise<TestApp> {
  const app = await renderApp({ link: LISTING_LINK, user });
  await app.press('Message');
  await app.findByText('Ask a question');
  return app;
}

async function openExistingThread(user: TestUser) {
  const thread = await createThread({
    resident,
    listing,
    messages: [[resident, 'Are you open?']],
  });
  const app = await renderApp({ link: `threads/${thread.id}`, user });
  await app.findByText('Are you open?');
  return { app, thread };
}

describe('a new conversation', () => {
  it('reaches the provider with an unread count, and shows as read once opened', async () => {
    const [residentApp, providerApp] = await renderApps(
      { link: LISTING_LINK, user: resident },
      { link: THREAD_LIST_LINK, user: provider },
    );
    await residentApp.press('Message');
    await providerApp.findByText('No messages yet');

    await sendChatMessage(residentApp, 'Do you have insulin?');
    await residentApp.findByLabelText('Sent');
    const activityTab = providerApp.getByRole('tab', { name: /Activity/ });
    await within(activityTab).findByText('1');
    await providerApp.press(/Do you have insulin/);

    expect(await residentApp.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('keeps the text of a guest through sign-in', async () => {
    const app = await openFromListing();

    await sendChatMessage(app, 'Do you deliver?');
    await app.press('Use email instead');
    await app.fill('Email', resident.email);
    await app.fill('Password', resident.password);
    await app.press('Sign in');
    await app.press('Send');

    await app.findByLabelText('Sent');
    expect(app.getByText('Do you deliver?')).toBeOnTheScreen();
  });

  it('stores one thread and one message when a failed send is retried', async () => {
    const app = await openFromListing(resident);
    app.dropNextCallableResponse();
    await sendChatMessage(app, 'Do you deliver?');
    await app.findByText('Not sent');

    await app.press('Try again');

    await app.findByLabelText('Sent');
    const threads = await readRecords<Thread>('threads');
    expect(threads).toHaveLength(1);
    expect(await readMessages(threads[0].id)).toMatchObject([
      { body: 'Do you deliver?' },
    ]);
  });

  it('keeps a failed message and the draft after a restart', async () => {
    let app = await openFromListing(resident);
    app.setFunctionsReachable(false);
    await sendChatMessage(app, 'Do you deliver?');
    await app.findByText('Not sent');
    await app.fill(COMPOSER_LABEL, 'To Hajiganj');

    app = await restartApp(app, { link: LISTING_LINK });
    await app.press('Message');

    expect(await app.findByText('Do you deliver?')).toBeOnTheScreen();
    expect(app.getByDisplayValue('To Hajiganj')).toBeOnTheScreen();
  });
});

describe('an existing conversation', () => {
  it('disables the composer offline and keeps its text', async () => {
    const { app } = await openExistingThread(provider);
    await app.fill(COMPOSER_LABEL, 'Until ten');

    app.setOnline(false);

    await app.findByText('You are offline. Chat needs a connection.');
    expect(app.getByDisplayValue('Until ten')).toBeDisabled();
    expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a message while the connection is cut, and stores it once on reconnection', async () => {
    const { app, thread } = await openExistingThread(provider);
    await app.fill(COMPOSER_LABEL, 'Until ten');

    app.setBackendReachable(false);
    fireEvent.press(app.getByRole('button', { name: 'Send' }));
    await app.findByLabelText('Sending');
    expect(app.getByText('Until ten')).toBeOnTheScreen();
    app.setBackendReachable(true);

    await app.findByLabelText('Sent');
    expect(await readMessages(thread.id)).toHaveLength(2);
  });

  it('stores the draft as soon as the app enters the background', async () => {
    const { app } = await openExistingThread(resident);
    const appStateListeners = jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([type]) => type === 'change')
      .map(([, listener]) => listener);
    await app.fill(COMPOSER_LABEL, 'Until ten');

    await act(async () => appStateListeners.at(-1)!('background'));

    expect([...app.device.storage.values()].join()).toContain('Until ten');
  });

  it('shows Reconnecting after a listener error, and resubscribes', async () => {
    const { app, thread } = await openExistingThread(provider);
    await writeRecord(`threads/${thread.id}`, {
      memberIds: [resident.id],
      providerId: null,
    });
    await app.findByText('Reconnecting…');

    await writeRecord(`threads/${thread.id}`, thread);
    await postMessage(thread, resident, 'Hello again');

    expect(await app.findByText('Hello again')).toBeOnTheScreen();
    await waitFor(() =>
      expect(app.queryByText('Reconnecting…')).not.toBeOnTheScreen(),
    );
  });

  it('rejects a message of 2,001 characters beside the composer', async () => {
    const { app } = await openExistingThread(resident);

    await app.fill(COMPOSER_LABEL, 'a'.repeat(2001));

    await app.findByText('Enter at most 2,000 characters. This has 2,001.');
    expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('loads the earlier page when the list reaches its oldest message', async () => {
    const thread = await createThread({
      resident,
      listing,
      messages: Array.from({ length: MESSAGE_PAGE_SIZE + 1 }, (_, index) => [
        resident,
        `Message ${index}`,
      ]),
    });
    const app = await renderApp({
      link: `threads/${thread.id}`,
      user: resident,
    });
    await app.findByText(`Message ${MESSAGE_PAGE_SIZE}`);
    const list = app.UNSAFE_getByType(FlatList);
    expect(list.props.data.at(-1).body).toBe('Message 1');

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data.at(-1).body).toBe('Message 0'));
  });

  it('is not available to a non-member', async () => {
    const thread = await createThread({ resident, listing });

    const app = await renderApp({
      link: `threads/${thread.id}`,
      user: await createTestUser(),
    });

    expect(
      await app.findByText('This conversation is not available'),
    ).toBeOnTheScreen();
  });
});

describe('block and report', () => {
  it('lists a blocked person in Blocked people, where unblocking reopens the thread', async () => {
    const { app, thread } = await openExistingThread(provider);
    await app.press('More options');
    await app.press(/Block this person/);
    await app.press('Block');
    await app.findByText(/^You blocked this person/);

    app.pressNotification('mohona://blocked-people');
    await app.press(`Unblock ${resident.name}`);
    await app.findByText('They will be able to message you again.');
    await app.press('Unblock');

    await app.findByText('You have not blocked anyone');
    expect(await readThread(thread.id)).toMatchObject({ blockerIds: [] });
  });

  it('shows a block when its response is lost', async () => {
    const { app } = await openExistingThread(provider);
    await app.press('More options');
    await app.press(/Block this person/);

    app.dropNextCallableResponse();
    await app.press('Block');
    await app.findByText(NETWORK_ERROR);

    expect(await app.findByText(/^You blocked this person/)).toBeOnTheScreen();
  });

  it('stores one report when a failed submission is retried', async () => {
    const { app } = await openExistingThread(provider);
    await app.press('More options');
    await app.press(/Report this person/);
    await app.fill('In your own words', 'Asked for my PIN');
    app.dropNextCallableResponse();
    await app.press('Send report');
    await app.findByText(NETWORK_ERROR);

    await app.press('Send report');

    await app.findByText('Report sent. A moderator will review it.');
    expect(await readRecords('personReports')).toMatchObject([
      { reportedUserId: resident.id, reason: 'Asked for my PIN' },
    ]);
  });
});
