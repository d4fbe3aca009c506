import type { InterestList } from '../../domain/matrimony/contracts';
import type { FeatureRoutes } from '../../navigation/types';
import { MatrimonyFormScreen } from './MatrimonyFormScreen';
import { MatrimonyScreen } from './MatrimonyScreen';
import { MemberScreen } from './MemberScreen';

export type MatrimonyParamList = {
  Matrimony:
    | { tab?: 'browse' | 'interests' | 'profile'; list?: InterestList }
    | undefined;
  MatrimonyMember: { memberId: string };
  MatrimonyForm: undefined;
};

export const matrimonyRoutes: FeatureRoutes<MatrimonyParamList> = {
  Matrimony: { component: MatrimonyScreen, link: 'matrimony' },
  MatrimonyMember: {
    component: MemberScreen,
    link: 'matrimony/members/:memberId',
  },
  MatrimonyForm: {
    component: MatrimonyFormScreen,
    link: 'matrimony/edit-profile',
  },
};
