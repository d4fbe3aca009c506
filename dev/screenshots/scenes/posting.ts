import { createBlankValues } from '../../../src/domain/posting/formValues';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../sample/logins';
import { DISTRICT_WITHOUT_CATEGORIES } from '../emptyDistrict';
import type { Scene, SceneContext } from '../scene';

const login = 'provider';
const PENDING_LISTING_PATH = 'post/provider-pending-apartment';
const PICKED_PHOTO = {
  uri: `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><path d="M0 0h90v90H0z" fill="skyblue"/><path d="M0 60h90v30H0z" fill="seagreen"/></svg>')}`,
};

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
  {
    name: 'restored-input',
    path: 'post',
    login: 'provider',
    storedValues: {
      'listingInput:new': {
        requestId: 'restored',
        values: {
          ...createBlankValues('hajiganj', '01000000002'),
          categoryId: 'pharmacy',
          title: 'জনতা ফার্মেসি',
        },
      },
    },
  },
  { name: 'category', path: 'post' },
  { ...DISTRICT_WITHOUT_CATEGORIES, name: 'no-categories', path: 'post' },
  { name: 'subcategory', path: 'post?categoryId=repair' },
  { name: 'load-error', path: 'post', network: 'unreachable' },
  ...Object.entries(CATEGORY_IDS_BY_KIND).map(([kind, categoryId]): Scene => ({
    name: `kind-${kind}`,
    path: `post?categoryId=${categoryId}`,
    login,
  })),
  { name: 'kind-property', path: 'post/provider-draft-land', login },
  {
    name: 'details-invalid',
    path: 'post/provider-draft-land',
    login,
    async act(context) {
      await context.fill(context.t('listing.fields.phone'), '0100000000');
      await openPhotoStep(context);
    },
  },
  {
    name: 'hours',
    path: 'post?categoryId=dentist',
    login,
    async act({ press, scrollToEnd, t }) {
      await press(t('posting.weekdays.exceptFriday'));
      await scrollToEnd();
    },
  },
  { name: 'edit-approved', path: 'post/hotel-river-view', login },
  {
    name: 'edit-rejected',
    path: 'post/provider-rejected-microbus',
    login,
  },
  {
    name: 'edit-refused',
    path: 'post/hotel-river-view',
    login: 'resident',
  },
  {
    name: 'photos',
    path: PENDING_LISTING_PATH,
    login,
    act: openPhotoStep,
  },
  {
    name: 'photos-uploading',
    device: {
      pickedPhotos: [
        { status: 'picked', photos: [PICKED_PHOTO, PICKED_PHOTO] },
      ],
    },
    path: 'post/provider-draft-land',
    login,
    endsInProgress: true,
    async act(context) {
      const { page, press, t } = context;
      // A handler that neither continues nor aborts leaves the request pending.
      await page.route('**/photoApi', () => {});
      await openPhotoStep(context);
      await Promise.all([
        page.waitForRequest('**/photoApi'),
        press(t('posting.photos.gallery')),
      ]);
    },
  },
  {
    name: 'photos-failed',
    device: {
      pickedPhotos: [
        { status: 'picked', photos: [{ uri: 'data:image/jpeg;base64,AAAA' }] },
      ],
    },
    path: 'post/provider-rejected-microbus',
    login,
    async act(context) {
      const { page, press, t } = context;
      await openPhotoStep(context);
      await press(t('posting.photos.gallery'));
      await page.getByText(t('errors.common.notAnImage')).waitFor();
    },
  },
  {
    name: 'location-invalid',
    path: 'post/provider-draft-land',
    login,
    act: openSummaryStep,
  },
  {
    name: 'location-no-map',
    path: 'post/provider-draft-land',
    login,
    device: { hasMap: false, locationPermission: 'denied' },
    async act(context) {
      await openPhotoStep(context);
      await context.press(context.t('common.location.useDevice'));
    },
  },
  {
    name: 'location-coordinates',
    path: 'post/provider-draft-land',
    login,
    async act(context) {
      await openPhotoStep(context);
      await context.press(context.t('posting.pin.enterCoordinates'));
    },
  },
  {
    name: 'summary',
    path: PENDING_LISTING_PATH,
    login,
    act: openSummaryStep,
  },
  {
    name: 'summary-failed',
    path: PENDING_LISTING_PATH,
    login,
    async act(context) {
      const { page, press, t } = context;
      await page.route('**/api', route => route.abort());
      await openSummaryStep(context);
      await press(t('posting.editor.submit'));
      await page.getByText(t('errors.common.network')).waitFor();
    },
  },
  {
    name: 'summary-offline',
    path: PENDING_LISTING_PATH,
    login,
    network: 'offline',
    act: openSummaryStep,
  },
  { name: 'mine', path: 'my-listings', login },
  {
    name: 'mine-approved',
    path: 'my-listings',
    login,
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'mine-delete',
    path: 'my-listings',
    login,
    act: ({ press, t }) => press(`${t('common.delete')}:`),
  },
  {
    name: 'rejected-detail',
    path: 'listings/provider-rejected-microbus',
    login,
  },
  { name: 'mine-loading', path: 'my-listings', login, network: 'stalled' },
  {
    name: 'mine-error',
    path: 'profile',
    login,
    async act({ page, press, t }) {
      await page.context().setOffline(true);
      await press(t('posting.mine.title'));
      await page.getByText(t('posting.loadFailed')).waitFor();
    },
  },
  {
    name: 'mine-report-paused',
    path: 'my-listings',
    async act({ fill, page, press, t }) {
      await press(t('common.signIn'));
      await press(t('accounts.signIn.useEmail'));
      await fill(t('accounts.email.label'), getSampleEmail('recruiter'));
      await fill(t('accounts.email.password'), SAMPLE_PASSWORD);
      await press(t('accounts.email.signIn.action'));
      await page.getByText(t('posting.explanations.reports')).waitFor();
    },
  },
  { name: 'mine-empty', path: 'my-listings', login: 'newcomer' },
  {
    name: 'mine-offline',
    path: 'my-listings',
    login,
    network: 'offline',
  },
  { name: 'mine-signed-out', path: 'my-listings' },
  { name: 'unclaimed', path: 'unclaimed-listings', login: 'moderator' },
  {
    name: 'unclaimed-search',
    path: 'unclaimed-listings',
    login: 'moderator',
    async act({ page, fill, t }) {
      await fill(t('common.search'), 'মেঘনা');
      await page.getByText(t('posting.editor.ownerOnly')).first().waitFor();
    },
  },
  {
    name: 'unclaimed-new',
    path: 'unclaimed-listings/new',
    login: 'moderator',
  },
];
