import {
  applyInterestAction,
  getRelationship,
} from '../../../src/domain/matrimony/interest';

it.each([
  [null, null, 'none'],
  ['sent', null, 'sent'],
  [null, 'sent', 'received'],
  ['accepted', null, 'accepted'],
  [null, 'accepted', 'accepted'],
  ['declined', null, 'declined'],
  [null, 'declined', 'none'],
  ['declined', 'sent', 'received'],
] as const)(
  'reads outgoing %s and incoming %s as %s',
  (outgoing, incoming, expectedRelationship) => {
    expect(getRelationship({ outgoing, incoming })).toBe(expectedRelationship);
  },
);

describe.each([
  ['send', null, null, { outgoing: 'sent', incoming: null }],
  ['send', null, 'sent', { outgoing: null, incoming: 'accepted' }],
  ['send', null, 'declined', { outgoing: 'sent', incoming: 'declined' }],
  ['accept', null, 'sent', { outgoing: null, incoming: 'accepted' }],
  ['decline', null, 'sent', { outgoing: null, incoming: 'declined' }],
  ['withdraw', 'sent', null, { outgoing: null, incoming: null }],
  ['withdraw', 'accepted', null, { outgoing: null, incoming: null }],
  ['withdraw', null, 'accepted', { outgoing: null, incoming: 'declined' }],
  ['withdraw', 'declined', null, { outgoing: 'declined', incoming: null }],
] as const)(
  '%s with outgoing %s and incoming %s',
  (action, outgoing, incoming, expectedPair) => {
    it(`gives ${JSON.stringify(expectedPair)}`, () => {
      expect(applyInterestAction({ outgoing, incoming }, action)).toEqual(
        expectedPair,
      );
    });

    it('is idempotent', () => {
      expect(applyInterestAction(expectedPair, action)).toEqual(expectedPair);
    });
  },
);

it.each([
  ['send', 'declined', null, 'matrimony.interestDeclined'],
  ['accept', null, null, 'matrimony.noReceivedInterest'],
  ['accept', null, 'declined', 'matrimony.noReceivedInterest'],
  ['decline', 'sent', null, 'matrimony.noReceivedInterest'],
] as const)(
  'rejects %s with outgoing %s and incoming %s',
  (action, outgoing, incoming, code) => {
    expect(() => applyInterestAction({ outgoing, incoming }, action)).toThrow(
      expect.objectContaining({ code }),
    );
  },
);
