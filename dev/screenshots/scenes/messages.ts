import { db } from '../../../functions/src/core/admin';
import type { Scene, SceneContext } from '../scene';

const LIST_PATH = 'activity?tab=messages';
const THREAD_PATH = 'threads/thread-hotel';
const TEMPORARY_THREAD_PATH = 'threads/temporary';

function openMenu({ press, t }: SceneContext) {
  return press(t('messages.conversation.options'));
}

async function composeFromListing({ press, fill, t }: SceneContext) {
  await press(new RegExp(`^${t('listing.message')}$`));
  await fill(t('messages.composer.placeholder'), 'আজ বিকেলে আসতে পারবেন?');
}

/** Presence expires by itself, so this leaves the sample data as it was. */
async function simulateAgentTyping({ page, t }: SceneContext) {
  await db.doc('threads/support-provider/presence/sample-agent').set({
    userId: 'sample-agent',
    side: 'responder',
    isTyping: true,
    updatedAt: new Date(),
  });
  await page.getByText(t('messages.presence.typing')).waitFor();
}

/** Deletes a temporary thread while it is open, which ends its listener with an error. */
async function simulateListenerError({ page, t }: SceneContext) {
  const reference = db.doc(TEMPORARY_THREAD_PATH);
  const template = await db.doc(THREAD_PATH).get();
  await reference.set({
    ...template.data(),
    lastAt: null,
    unreadMemberIds: [],
  });
  await page.getByLabel(t('messages.composer.placeholder')).waitFor();
  await reference.delete();
  await page.getByText(t('messages.reconnecting')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'list', path: LIST_PATH, login: 'resident' },
  { name: 'list-provider', path: LIST_PATH, login: 'provider' },
  { name: 'list-empty', path: LIST_PATH, login: 'newcomer' },
  { name: 'chat', path: THREAD_PATH, login: 'resident' },
  {
    name: 'chat-loading',
    path: 'support/chat',
    login: 'resident',
    network: 'stalled',
  },
  {
    name: 'chat-error',
    path: 'support/chat',
    login: 'resident',
    network: 'unreachable',
  },
  {
    name: 'chat-reconnecting',
    path: TEMPORARY_THREAD_PATH,
    login: 'resident',
    act: simulateListenerError,
  },
  {
    name: 'chat-new',
    path: 'listings/plumber-jalal',
    act: composeFromListing,
  },
  {
    name: 'chat-failed',
    path: 'listings/plumber-jalal',
    login: 'resident',
    async act(context) {
      const { page, press, t } = context;
      await page.route('**/api', route => route.abort(), { times: 1 });
      await composeFromListing(context);
      await press(t('messages.composer.send'));
      await page.getByText(t('messages.status.failed')).waitFor();
    },
  },
  {
    name: 'chat-menu',
    path: THREAD_PATH,
    login: 'resident',
    act: openMenu,
  },
  {
    name: 'chat-report',
    path: THREAD_PATH,
    login: 'resident',
    async act(context) {
      await openMenu(context);
      await context.press(context.t('messages.report.action'));
    },
  },
  {
    name: 'chat-offline',
    path: THREAD_PATH,
    login: 'provider',
    network: 'offline',
    act: ({ fill, t }) =>
      fill(t('messages.composer.placeholder'), 'আপনাকেও ধন্যবাদ।'),
  },
  {
    name: 'chat-blocked',
    path: 'threads/thread-land',
    login: 'provider',
  },
  {
    name: 'chat-suspended',
    path: 'threads/thread-suspended',
    login: 'suspended',
  },
  { name: 'chat-deleted', path: 'threads/thread-deleted', login: 'resident' },
  { name: 'chat-signed-out', path: THREAD_PATH },
  { name: 'chat-unavailable', path: THREAD_PATH, login: 'newcomer' },
  {
    name: 'blocked-people',
    path: 'blocked-people',
    login: 'provider',
  },
  {
    name: 'blocked-people-empty',
    path: 'blocked-people',
    login: 'newcomer',
  },
  { name: 'support', path: 'support', login: 'resident' },
  {
    name: 'support-offline',
    path: 'support',
    network: 'offline',
    act: ({ page }) =>
      page.getByRole('button', { expanded: false }).nth(1).click(),
  },
  {
    name: 'support-chat-new',
    path: 'support/chat',
    login: 'newcomer',
  },
  {
    name: 'support-chat-resolved',
    path: 'support/chat',
    login: 'resident',
  },
  {
    name: 'support-chat-typing',
    path: 'support/chat',
    login: 'provider',
    act: simulateAgentTyping,
  },
  { name: 'queue', path: 'support/queue', login: 'agent' },
  {
    name: 'queue-empty',
    path: 'support/queue',
    login: 'agent',
    act: ({ press, t }) => press(t('messages.queue.statuses.answered'), 'tab'),
  },
  {
    name: 'queue-chat',
    path: 'threads/support-provider',
    login: 'agent',
  },
];
