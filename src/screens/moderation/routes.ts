import type { FeatureRoutes } from '../../navigation/types';
import type { EditorParams } from '../editors/createEditorScreen';
import { CategoryEditorScreen } from './categories/CategoryEditorScreen';
import { ManageCategoriesScreen } from './categories/ManageCategoriesScreen';
import { ModerationScreen } from './dashboard/ModerationScreen';
import { ModerationHistoryScreen } from './ModerationHistoryScreen';
import {
  PausedListingsScreen,
  PendingListingsScreen,
} from './queues/ListingQueueScreens';
import { ReportsScreen } from './queues/ReportsScreen';
import { SuspendedAccountsScreen } from './queues/SuspendedAccountsScreen';
import { ReportListingScreen } from './ReportListingScreen';
import { ListingReviewScreen } from './review/ListingReviewScreen';

export type ModerationParamList = {
  Moderation: undefined;
  ReportListing: { listingId: string };
  PendingListings: undefined;
  ListingReview: { listingId: string };
  Reports: { tab?: 'listings' | 'people' } | undefined;
  PausedListings: undefined;
  SuspendedAccounts: undefined;
  ModerationHistory: undefined;
  ManageCategories: undefined;
  CategoryEditor: EditorParams;
};

export const moderationRoutes: FeatureRoutes<ModerationParamList> = {
  Moderation: { component: ModerationScreen, link: 'moderation' },
  ReportListing: {
    component: ReportListingScreen,
    link: 'listings/:listingId/report',
  },
  PendingListings: {
    component: PendingListingsScreen,
    link: 'moderation/pending',
  },
  ListingReview: {
    component: ListingReviewScreen,
    link: 'moderation/listings/:listingId',
  },
  Reports: { component: ReportsScreen, link: 'moderation/reports' },
  PausedListings: {
    component: PausedListingsScreen,
    link: 'moderation/paused',
  },
  SuspendedAccounts: {
    component: SuspendedAccountsScreen,
    link: 'moderation/suspended',
  },
  ModerationHistory: {
    component: ModerationHistoryScreen,
    link: 'moderation/history',
  },
  ManageCategories: {
    component: ManageCategoriesScreen,
    link: 'moderation/categories',
  },
  CategoryEditor: {
    component: CategoryEditorScreen,
    link: 'moderation/categories/edit',
  },
};
