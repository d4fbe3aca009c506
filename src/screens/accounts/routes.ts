import type { FeatureRoutes } from '../../navigation/types';
import { ConfirmPhoneScreen } from './ConfirmPhoneScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LegalScreen } from './LegalScreen';
import { SignInScreen } from './SignInScreen';

export type AccountsParamList = {
  SignIn: undefined;
  ConfirmPhone: undefined;
  EditProfile: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export const accountsRoutes: FeatureRoutes<AccountsParamList> = {
  SignIn: { component: SignInScreen, link: 'sign-in' },
  ConfirmPhone: { component: ConfirmPhoneScreen, link: 'profile/phone' },
  EditProfile: { component: EditProfileScreen, link: 'profile/edit' },
  Terms: { component: LegalScreen, link: 'terms' },
  Privacy: { component: LegalScreen, link: 'privacy' },
};
