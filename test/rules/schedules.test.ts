import { describeAccess } from '../support/rules';

describeAccess({
  path: 'departureManagers/launch',
  data: { managerId: 'owner' },
  allowed: {},
});
