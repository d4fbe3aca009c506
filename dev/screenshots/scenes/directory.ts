import { EMPTY_DISTRICT } from '../emptyDistrict';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'home', path: '' },
  { name: 'home-events', path: '', act: ({ scrollToEnd }) => scrollToEnd() },
  { name: 'home-first-launch-offline', path: '', network: 'unreachable' },
  {
    name: 'home-area-picker',
    path: '',
    act: ({ press, formatArea }) => press(formatArea('chandpur-sadar')),
  },
  { name: 'services', path: 'services' },
  { name: 'bookmarks-empty', path: 'bookmarks' },
  {
    name: 'bookmarks',
    path: 'listings/hotel-river-view',
    async act({ press, t }) {
      await press(t('listing.addBookmark'));
      await press(t('common.back'));
      await press(t('tabs.Services'), 'tab');
      await press(t('services.bookmarks'));
    },
  },
  { name: 'category', path: 'categories/doctor' },
  { name: 'category-property', path: 'categories/property' },
  { name: 'category-jobs', path: 'categories/work' },
  { ...EMPTY_DISTRICT, name: 'category-empty', path: 'categories/doctor' },
  { name: 'category-loading', path: 'categories/doctor', network: 'stalled' },
  { name: 'category-error', path: 'categories/doctor', network: 'unreachable' },
  {
    name: 'category-location-denied',
    path: 'categories/health',
    device: { locationPermission: 'denied' },
  },
  {
    name: 'category-location-unavailable',
    path: 'categories/repair',
    device: { position: null },
  },
  {
    name: 'category-price-filter',
    path: 'categories/property',
    act: ({ press, t }) => press(t('category.price')),
  },
  {
    name: 'category-no-matches',
    path: 'categories/lodging',
    async act({ press, fill, t }) {
      await press(t('category.price'));
      await fill(t('category.maxPrice'), '10');
      await press(t('category.applyPrice'));
    },
  },
  {
    name: 'category-map',
    path: 'categories/doctor',
    async act({ press, t }) {
      await press(t('common.map.showMap'));
      await press('ডা.');
    },
  },
  { name: 'listing-doctor', path: 'listings/doctor-nusrat-jahan' },
  {
    name: 'listing-unclaimed',
    path: 'listings/pharmacy-unclaimed',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  { name: 'listing-hotel', path: 'listings/hotel-river-view' },
  { name: 'listing-job', path: 'listings/job-sales-representative' },
  { name: 'listing-unavailable', path: 'listings/deleted' },
  {
    name: 'listing-offline',
    path: 'categories/doctor',
    async act({ page, press }) {
      await page.context().setOffline(true);
      await press('ডা.');
    },
  },
  {
    name: 'photo-viewer',
    path: 'listings/hotel-river-view',
    act: ({ press, t }) =>
      press(t('common.photoPosition', { position: 1, total: 4 })),
  },
  { name: 'emergency', path: 'emergency' },
  { name: 'emergency-offline', path: 'emergency', network: 'offline' },
  {
    name: 'emergency-first-launch-offline',
    path: 'emergency',
    network: 'unreachable',
  },
  {
    name: 'emergency-ambulance',
    path: 'emergency',
    act: ({ press, t }) => press(t('emergency.types.ambulance'), 'radio'),
  },
  {
    ...EMPTY_DISTRICT,
    name: 'emergency-empty-filter',
    path: 'emergency',
    act: ({ press, t }) => press(t('emergency.types.police'), 'radio'),
  },
  {
    name: 'emergency-no-dialer',
    path: 'emergency',
    device: { hasDialer: false },
    act: ({ press, t }) => press(t('emergency.callNumberHint')),
  },
];
