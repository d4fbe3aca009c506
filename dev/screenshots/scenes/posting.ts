import type { Scene, SceneContext } from '../scene';

const login = 'provider';
const PENDING_LISTING_PATH = 'post/provider-pending-apartment';

const CATEGORY_IDS_BY_KIND = {
  place: 'pharmacy',
  service: 'electrician',
  rental: 'truck-rental',
  job: 'local-job',
  doctor: 'dentist',
  lawyer: 'lawyer',
  hotel: 'hotel',
  wedding: 'catering',
  contact: 'journalist',
};

function openPhotoStep({ press, t }: SceneContext) {
  return press(t('posting.editor.next.photos'));
}

async function openSummaryStep(context: SceneContext) {
  await openPhotoStep(context);
  await context.press(context.t('posting.editor.next.summary'));
}

export const scenes: Scene[] = [
  { name: 'posting-category', path: 'post' },
  { name: 'posting-subcategory', path: 'post?categoryId=repair' },
  { name: 'posting-load-error', path: 'post', network: 'unreachable' },
  ...Object.entries(CATEGORY_IDS_BY_KIND).map(([kind, categoryId]): Scene => ({
    name: `posting-kind-${kind}`,
    path: `post?categoryId=${categoryId}`,
    login,
  })),
  { name: 'posting-kind-property', path: 'post/provider-draft-land', login },
  {
    name: 'posting-details-invalid',
    path: 'post/provider-draft-land',
    login,
    async act(context) {
      await context.fill(context.t('listing.fields.phone'), '0100000000');
      await openPhotoStep(context);
    },
  },
  {
    name: 'posting-hours',
    path: 'post?categoryId=dentist',
    login,
    async act({ press, scrollToEnd, t }) {
      await press(t('posting.weekdays.exceptFriday'));
      await scrollToEnd();
    },
  },
  { name: 'posting-edit-approved', path: 'post/hotel-river-view', login },
  {
    name: 'posting-edit-rejected',
    path: 'post/provider-rejected-microbus',
    login,
  },
  {
    name: 'posting-edit-refused',
    path: 'post/hotel-river-view',
    login: 'resident',
  },
  {
    name: 'posting-photos',
    path: PENDING_LISTING_PATH,
    login,
    act: openPhotoStep,
  },
  {
    name: 'posting-photos-failed',
    path: 'post/provider-rejected-microbus',
    login,
    async act(context) {
      const { page, press, t } = context;
      await openPhotoStep(context);
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(t('posting.photos.gallery')),
      ]);
      await fileChooser.setFiles({
        name: 'notes.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('text'),
      });
      await page.getByText(t('errors.common.notAnImage')).waitFor();
    },
  },
  {
    name: 'posting-location-invalid',
    path: 'post/provider-draft-land',
    login,
    act: openSummaryStep,
  },
  {
    name: 'posting-location-no-map',
    path: 'post/provider-draft-land',
    login,
    device: { hasMap: false, locationPermission: 'denied' },
    async act(context) {
      await openPhotoStep(context);
      await context.press(context.t('common.location.useDevice'));
    },
  },
  {
    name: 'posting-location-coordinates',
    path: 'post/provider-draft-land',
    login,
    async act(context) {
      await openPhotoStep(context);
      await context.press(context.t('posting.pin.enterCoordinates'));
    },
  },
  {
    name: 'posting-summary',
    path: PENDING_LISTING_PATH,
    login,
    act: openSummaryStep,
  },
  {
    name: 'posting-summary-offline',
    path: PENDING_LISTING_PATH,
    login,
    network: 'offline',
    act: openSummaryStep,
  },
  { name: 'posting-mine', path: 'my-listings', login },
  {
    name: 'posting-mine-approved',
    path: 'my-listings',
    login,
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'posting-mine-delete',
    path: 'my-listings',
    login,
    act: ({ press, t }) => press(`${t('common.delete')}:`),
  },
  { name: 'posting-mine-empty', path: 'my-listings', login: 'newcomer' },
  {
    name: 'posting-mine-offline',
    path: 'my-listings',
    login,
    network: 'offline',
  },
  { name: 'posting-mine-signed-out', path: 'my-listings' },
  { name: 'posting-unclaimed', path: 'unclaimed-listings', login: 'moderator' },
  {
    name: 'posting-unclaimed-search',
    path: 'unclaimed-listings',
    login: 'moderator',
    async act({ page, fill, t }) {
      await fill(t('common.search'), 'মেঘনা');
      await page.getByText(t('posting.editor.ownerOnly')).first().waitFor();
    },
  },
  {
    name: 'posting-unclaimed-new',
    path: 'unclaimed-listings/new',
    login: 'moderator',
  },
];
