import { describeAccess } from '../support/rules';

describeAccess({ path: 'photos/photo', allowed: {} });
describeAccess({ path: 'photoFiles/photo_display', allowed: {} });
