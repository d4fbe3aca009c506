import type { Scene } from '../scene';

const REPORT_PATH = 'listings/hotel-river-view/report';
const EDITOR_PATH = 'moderation/categories/edit';

const moderatorScenes: Scene[] = [
  { name: 'moderation-dashboard', path: 'moderation' },
  {
    name: 'moderation-dashboard-end',
    path: 'moderation',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  { name: 'moderation-offline', path: 'moderation', network: 'offline' },
  { name: 'moderation-pending', path: 'moderation/pending' },
  { name: 'moderation-review-new', path: 'moderation/listings/new-apartment' },
  {
    name: 'moderation-review-end',
    path: 'moderation/listings/new-apartment',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'moderation-review-edit',
    path: 'moderation/listings/edited-pharmacy',
  },
  {
    name: 'moderation-review-paused',
    path: 'moderation/listings/reported-typing-job',
  },
  { name: 'moderation-review-deleted', path: 'moderation/listings/deleted' },
  {
    name: 'moderation-reject',
    path: 'moderation/listings/new-apartment',
    async act({ press, t }) {
      await press(t('moderation.decisions.rejectListing.action'));
      await press(/./, 'radio');
    },
  },
  {
    name: 'moderation-pause-without-reason',
    path: 'moderation/listings/reported-grocery',
    async act({ press, t }) {
      await press(t('moderation.decisions.pauseListing.action'));
      await press(t('moderation.decisions.pauseListing.sheet.submitLabel'));
    },
  },
  { name: 'moderation-reported-listings', path: 'moderation/reports' },
  { name: 'moderation-reported-people', path: 'moderation/reports?tab=people' },
  {
    name: 'moderation-suspend',
    path: 'moderation/reports?tab=people',
    act: ({ press, t }) => press(t('moderation.suspension.action')),
  },
  { name: 'moderation-paused-listings', path: 'moderation/paused' },
  { name: 'moderation-suspended-accounts', path: 'moderation/suspended' },
  { name: 'moderation-history', path: 'moderation/history' },
  { name: 'moderation-categories', path: 'moderation/categories' },
  {
    name: 'moderation-category-edit',
    path: `${EDITOR_PATH}?categoryId=plumber`,
  },
  {
    name: 'moderation-category-invalid',
    path: EDITOR_PATH,
    act: ({ press, t }) => press(t('common.save')),
  },
  {
    name: 'moderation-category-icons',
    path: EDITOR_PATH,
    act: ({ press, t }) => press(t('moderation.categories.icon')),
  },
  {
    name: 'moderation-category-delete',
    path: `${EDITOR_PATH}?categoryId=plumber`,
    act: ({ press, t }) => press(t('common.delete')),
  },
];

export const scenes: Scene[] = [
  ...moderatorScenes.map((scene): Scene => ({ ...scene, login: 'moderator' })),
  { name: 'moderation-signed-out', path: 'moderation' },
  { name: 'moderation-refused', path: 'moderation', login: 'resident' },
  { name: 'moderation-report-listing', path: REPORT_PATH },
  {
    name: 'moderation-report-listing-offline',
    path: REPORT_PATH,
    network: 'offline',
  },
];
