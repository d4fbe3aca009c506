import type { FeatureRoutes } from '../../navigation/types';

export type SchedulesParamList = {
  Schedules: { mode?: 'train' | 'bus' | 'launch' } | undefined;
  ManageStops: undefined;
  ManageDepartures: undefined;
};

export const schedulesRoutes: FeatureRoutes<SchedulesParamList> = {};
