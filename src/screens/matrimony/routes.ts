import type { FeatureRoutes } from '../../navigation/types';

export type MatrimonyParamList = {
  Matrimony: { tab?: 'browse' | 'interests' | 'profile' } | undefined;
};

export const matrimonyRoutes: FeatureRoutes<MatrimonyParamList> = {};
