import type { FeatureRoutes } from '../../navigation/types';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: { categoryId?: string } | undefined;
};

export const searchRoutes: FeatureRoutes<SearchParamList> = {
  Search: { component: SearchScreen, link: 'search' },
};
