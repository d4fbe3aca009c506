import type { BloodGroup } from '../../domain/blood/bloodGroups';
import type { FeatureRoutes } from '../../navigation/types';
import { BloodRequestFormScreen } from './BloodRequestFormScreen';
import { BloodRequestScreen } from './BloodRequestScreen';
import { BloodScreen } from './BloodScreen';
import { DonorFormScreen } from './DonorFormScreen';

export type BloodParamList = {
  Blood: { tab?: 'donors' | 'requests' | 'profile' } | undefined;
  BloodRequest: { requestId: string };
  BloodRequestForm: { bloodGroup?: BloodGroup } | undefined;
  DonorForm: undefined;
};

export const bloodRoutes: FeatureRoutes<BloodParamList> = {
  Blood: { component: BloodScreen, link: 'blood' },
  BloodRequest: {
    component: BloodRequestScreen,
    link: 'blood/requests/:requestId',
  },
  BloodRequestForm: {
    component: BloodRequestFormScreen,
    link: 'blood/new-request',
  },
  DonorForm: { component: DonorFormScreen, link: 'blood/edit-profile' },
};
