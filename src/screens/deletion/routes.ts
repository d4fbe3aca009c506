import type { FeatureRoutes } from '../../navigation/types';

export type DeletionParamList = { DeleteAccount: undefined };

export const deletionRoutes: FeatureRoutes<DeletionParamList> = {};
