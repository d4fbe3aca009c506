import type { Scene, SceneContext } from '../scene';

const LIST_PATH = 'activity?tab=messages';
const THREAD_PATH = 'threads/thread-hotel';

function openMenu({ press, t }: SceneContext) {
  return press(t('messages.conversation.options'));
}

async function composeFromListing({ press, fill, t }: SceneContext) {
  await press(new RegExp(`^${t('listing.message')}$`));
  await fill(t('messages.composer.placeholder'), 'আজ বিকেলে আসতে পারবেন?');
}

export const scenes: Scene[] = [
  { name: 'messages-list', path: LIST_PATH, login: 'resident' },
  { name: 'messages-list-provider', path: LIST_PATH, login: 'provider' },
  { name: 'messages-list-empty', path: LIST_PATH, login: 'newcomer' },
  { name: 'messages-chat', path: THREAD_PATH, login: 'resident' },
  {
    name: 'messages-chat-offline',
    path: THREAD_PATH,
    login: 'provider',
    network: 'offline',
    act: ({ fill, t }) =>
      fill(t('messages.composer.placeholder'), 'আপনাকেও ধন্যবাদ।'),
  },
  {
    name: 'messages-chat-new',
    path: 'listings/plumber-jalal',
    act: composeFromListing,
  },
  {
    name: 'messages-chat-failed',
    path: 'listings/plumber-jalal',
    login: 'resident',
    async act(context) {
      const { page, press, t } = context;
      await page.route('**/api', route => route.abort());
      await composeFromListing(context);
      await press(t('messages.composer.send'));
      await page.getByText(t('messages.status.failed')).waitFor();
    },
  },
  {
    name: 'messages-chat-menu',
    path: THREAD_PATH,
    login: 'resident',
    act: openMenu,
  },
  {
    name: 'messages-chat-report',
    path: THREAD_PATH,
    login: 'resident',
    async act(context) {
      await openMenu(context);
      await context.press(context.t('messages.report.action'));
    },
  },
  {
    name: 'messages-chat-blocked',
    path: 'threads/thread-land',
    login: 'provider',
  },
  { name: 'messages-chat-signed-out', path: THREAD_PATH },
  { name: 'messages-chat-unavailable', path: THREAD_PATH, login: 'newcomer' },
  {
    name: 'messages-blocked-people',
    path: 'blocked-people',
    login: 'provider',
  },
  {
    name: 'messages-blocked-people-empty',
    path: 'blocked-people',
    login: 'newcomer',
  },
  { name: 'messages-support', path: 'support', login: 'resident' },
  {
    name: 'messages-support-offline',
    path: 'support',
    network: 'offline',
    act: ({ page }) =>
      page.getByRole('button', { expanded: false }).nth(1).click(),
  },
  { name: 'messages-support-chat', path: 'support/chat', login: 'provider' },
  {
    name: 'messages-support-chat-new',
    path: 'support/chat',
    login: 'newcomer',
  },
  {
    name: 'messages-support-chat-resolved',
    path: 'support/chat',
    login: 'resident',
  },
  { name: 'messages-queue', path: 'support/queue', login: 'agent' },
  {
    name: 'messages-queue-chat',
    path: 'threads/support-provider',
    login: 'agent',
  },
];
