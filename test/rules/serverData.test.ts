import { REFERENCE_COLLECTIONS } from '../../src/domain/reference/collections';
import { describeAccess, EVERYONE } from '../support/rules';

for (const collection of REFERENCE_COLLECTIONS) {
  describeAccess({ path: `${collection}/record`, allowed: { read: EVERYONE } });
}

describeAccess({ path: 'published/manifest', allowed: { read: EVERYONE } });
describeAccess({ path: 'listingIndex/0', allowed: { read: EVERYONE } });
describeAccess({ path: 'rateLimits/counter', allowed: {} });
