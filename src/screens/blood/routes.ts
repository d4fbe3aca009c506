import type { FeatureRoutes } from '../../navigation/types';

export type BloodParamList = {
  Blood: { tab?: 'donors' | 'requests' | 'profile' } | undefined;
};

export const bloodRoutes: FeatureRoutes<BloodParamList> = {};
