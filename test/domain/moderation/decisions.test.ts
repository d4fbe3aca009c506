import { getAvailableDecisions } from '../../../src/domain/moderation/decisions';

describe('getAvailableDecisions', () => {
  it.each([
    ['pending', null, ['rejectListing', 'approveListing']],
    ['pending', 'reports', ['rejectListing', 'approveListing']],
    ['approved', null, ['pauseListing', 'dismissReports']],
    ['paused', 'owner', ['pauseListing', 'dismissReports']],
    ['paused', 'account', ['pauseListing', 'dismissReports']],
    ['paused', 'reports', ['pauseListing', 'restoreListing']],
    ['paused', 'moderator', ['restoreListing']],
    ['rejected', null, ['dismissReports']],
  ] as const)(
    'for a reported %s listing with pausedBy %s returns %j',
    (status, pausedBy, expectedDecisions) => {
      expect(getAvailableDecisions({ status, pausedBy }, true)).toEqual(
        expectedDecisions,
      );
    },
  );

  it('omits dismissal without open reports', () => {
    expect(getAvailableDecisions({ status: 'approved' }, false)).toEqual([
      'pauseListing',
    ]);
  });

  it('allows only dismissal for a deleted listing', () => {
    expect(getAvailableDecisions(null, true)).toEqual(['dismissReports']);
  });
});
