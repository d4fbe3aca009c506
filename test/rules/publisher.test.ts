import { describeAccess } from '../support/rules';

describeAccess({ path: 'publisher/checkpoint', allowed: {} });
