import type { FeatureRoutes } from '../../navigation/types';

export type AccountsParamList = { SignIn: undefined; ConfirmPhone: undefined };

export const accountsRoutes: FeatureRoutes<AccountsParamList> = {};
