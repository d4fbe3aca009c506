import type { Scene, SceneContext } from '../scene';

const REPORT_PATH = 'listings/hotel-river-view/report';
const EDITOR_PATH = 'moderation/categories/edit';

/** Opens the dashboard with listeners whose `status` filters match no document. */
async function openEmptyDashboard({ page, press, t }: SceneContext) {
  await page.route('**/Listen/channel*', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/%22(pending|open)%22/g, '%22none%22'),
    }),
  );
  await press(t('common.back'));
  await press(t('tabs.Profile'), 'tab');
  await press(t('moderation.title'));
}

const moderatorScenes: Scene[] = [
  { name: 'dashboard', path: 'moderation' },
  {
    name: 'dashboard-end',
    path: 'moderation',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'dashboard-empty',
    path: 'moderation/history',
    act: openEmptyDashboard,
  },
  { name: 'offline', path: 'moderation', network: 'offline' },
  { name: 'loading', path: 'moderation', network: 'stalled' },
  {
    name: 'history-error',
    path: 'moderation',
    network: 'offline',
    async act({ page, press, t }) {
      await page.context().setOffline(true);
      await press(t('moderation.history.title'));
    },
  },
  {
    name: 'categories-no-matches',
    path: 'moderation/categories',
    act: ({ fill, t }) => fill(t('common.search'), '98765'),
  },
  { name: 'pending', path: 'moderation/pending' },
  { name: 'review-new', path: 'moderation/listings/new-apartment' },
  {
    name: 'review-end',
    path: 'moderation/listings/new-apartment',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'review-edit',
    path: 'moderation/listings/edited-pharmacy',
  },
  {
    name: 'review-paused',
    path: 'moderation/listings/reported-typing-job',
  },
  { name: 'review-deleted', path: 'moderation/listings/deleted' },
  {
    name: 'reject',
    path: 'moderation/listings/new-apartment',
    async act({ press, t }) {
      await press(t('moderation.decisions.rejectListing.action'));
      await press(/./, 'radio');
    },
  },
  {
    name: 'pause-without-reason',
    path: 'moderation/listings/reported-grocery',
    async act({ press, t }) {
      await press(t('moderation.decisions.pauseListing.action'));
      await press(t('moderation.decisions.pauseListing.sheet.submitLabel'));
    },
  },
  { name: 'reported-listings', path: 'moderation/reports' },
  {
    name: 'reports-empty',
    path: 'moderation/history',
    async act(context) {
      await openEmptyDashboard(context);
      await context.press(context.t('moderation.counts.reported'));
    },
  },
  { name: 'reported-people', path: 'moderation/reports?tab=people' },
  {
    name: 'suspend',
    path: 'moderation/reports?tab=people',
    act: ({ press, t }) => press(t('moderation.suspension.action')),
  },
  { name: 'paused-listings', path: 'moderation/paused' },
  { name: 'suspended-accounts', path: 'moderation/suspended' },
  { name: 'history', path: 'moderation/history' },
  { name: 'categories', path: 'moderation/categories' },
  {
    name: 'category-edit',
    path: `${EDITOR_PATH}?recordId=plumber`,
  },
  {
    name: 'category-invalid',
    path: EDITOR_PATH,
    act: ({ press, t }) => press(t('common.save')),
  },
  {
    name: 'category-icons',
    path: EDITOR_PATH,
    act: ({ press, t }) => press(t('moderation.categories.icon')),
  },
  {
    name: 'category-delete',
    path: `${EDITOR_PATH}?recordId=plumber`,
    act: ({ press, t }) => press(t('common.delete')),
  },
];

export const scenes: Scene[] = [
  ...moderatorScenes.map((scene): Scene => ({ ...scene, login: 'moderator' })),
  { name: 'signed-out', path: 'moderation' },
  { name: 'refused', path: 'moderation', login: 'resident' },
  { name: 'report-listing', path: REPORT_PATH },
];
