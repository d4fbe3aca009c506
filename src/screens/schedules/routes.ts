import {
  transportModeSchema,
  type TransportMode,
} from '../../domain/schedules/schedule';
import type { FeatureRoutes } from '../../navigation/types';
import { EditDepartureScreen } from './editors/EditDepartureScreen';
import { EditStopScreen } from './editors/EditStopScreen';
import { ManageDeparturesScreen } from './editors/ManageDeparturesScreen';
import { ManageStopsScreen } from './editors/ManageStopsScreen';
import { SchedulesScreen } from './SchedulesScreen';

export type SchedulesParamList = {
  Schedules: { mode?: TransportMode } | undefined;
  ManageStops: undefined;
  ManageDepartures: undefined;
  /** `mode` applies to a new record. */
  EditStop: { stopId?: string; mode?: TransportMode } | undefined;
  EditDeparture: { departureId?: string; mode?: TransportMode } | undefined;
};

/** Drops a link's unknown `mode`. */
const parse = {
  mode: (text: string) => transportModeSchema.safeParse(text).data,
};

export const schedulesRoutes: FeatureRoutes<SchedulesParamList> = {
  Schedules: { component: SchedulesScreen, link: { path: 'schedules', parse } },
  ManageStops: { component: ManageStopsScreen, link: 'moderation/stops' },
  ManageDepartures: {
    component: ManageDeparturesScreen,
    link: 'moderation/departures',
  },
  EditStop: {
    component: EditStopScreen,
    link: { path: 'moderation/stops/edit', parse },
  },
  EditDeparture: {
    component: EditDepartureScreen,
    link: { path: 'moderation/departures/edit', parse },
  },
};
