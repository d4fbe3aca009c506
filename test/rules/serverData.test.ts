import { describeAccess, EVERYONE } from '../support/rules';

describeAccess({ path: 'categories/record', allowed: { read: EVERYONE } });
describeAccess({
  path: 'emergencyContacts/record',
  allowed: { read: EVERYONE },
});
describeAccess({ path: 'events/record', allowed: { read: EVERYONE } });
describeAccess({ path: 'places/record', allowed: { read: EVERYONE } });
describeAccess({ path: 'guides/record', allowed: { read: EVERYONE } });
describeAccess({ path: 'stops/record', allowed: { read: EVERYONE } });
describeAccess({ path: 'departures/record', allowed: { read: EVERYONE } });
describeAccess({ path: 'published/manifest', allowed: { read: EVERYONE } });
describeAccess({ path: 'listingIndex/0', allowed: { read: EVERYONE } });
describeAccess({ path: 'rateLimits/counter', allowed: {} });
