import type { FeatureRoutes } from '../../navigation/types';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export type DeletionParamList = { DeleteAccount: undefined };

export const deletionRoutes: FeatureRoutes<DeletionParamList> = {
  DeleteAccount: { component: DeleteAccountScreen, link: 'profile/delete' },
};
