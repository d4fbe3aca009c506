import { CategoryScreen } from '../screens/category/CategoryScreen';
import { ListingDetailScreen } from '../screens/listingDetail/ListingDetailScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { BookmarksScreen } from '../screens/services/BookmarksScreen';
import type { FeatureRoutes } from './types';

export type DirectoryParamList = {
  Category: { categoryId: string };
  ListingDetail: { listingId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  Bookmarks: undefined;
};

export const directoryRoutes: FeatureRoutes<DirectoryParamList> = {
  Category: { component: CategoryScreen, link: 'categories/:categoryId' },
  ListingDetail: {
    component: ListingDetailScreen,
    link: 'listings/:listingId',
  },
  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' } },
  Bookmarks: { component: BookmarksScreen, link: 'bookmarks' },
};
