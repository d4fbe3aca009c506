import { AppError } from '../callables/AppError';

export const DAILY_INTEREST_LIMIT = 20;

export type InterestStatus = 'sent' | 'accepted' | 'declined';

/** The document `interests/{id}`. The ids are uids, so a decline outlives both profiles. */
export interface Interest {
  fromId: string;
  toId: string;
  status: InterestStatus;
  updatedAt: number;
}

/** The interests between the viewer and another member; null where there is none. */
export interface InterestPair {
  outgoing: InterestStatus | null;
  incoming: InterestStatus | null;
}

export const RELATIONSHIPS = [
  'none',
  'sent',
  'received',
  'accepted',
  'declined',
] as const;
export type Relationship = (typeof RELATIONSHIPS)[number];

export const INTEREST_ACTIONS = [
  'send',
  'accept',
  'decline',
  'withdraw',
] as const;
export type InterestAction = (typeof INTEREST_ACTIONS)[number];

export function getRelationship({
  outgoing,
  incoming,
}: InterestPair): Relationship {
  if (outgoing === 'accepted' || incoming === 'accepted') {
    return 'accepted';
  }
  return incoming === 'sent' ? 'received' : (outgoing ?? 'none');
}

function sendInterest(pair: InterestPair): InterestPair {
  switch (getRelationship(pair)) {
    case 'none':
      return { ...pair, outgoing: 'sent' };
    case 'received':
      return { ...pair, incoming: 'accepted' };
    case 'declined':
      throw new AppError(
        'matrimony.interestDeclined',
        'a declined interest cannot be sent again',
      );
    default:
      return pair;
  }
}

function answerInterest(
  pair: InterestPair,
  status: InterestStatus,
): InterestPair {
  if (pair.incoming !== 'sent' && pair.incoming !== status) {
    throw new AppError(
      'matrimony.noReceivedInterest',
      `incoming interest must be sent, received ${pair.incoming}`,
    );
  }
  return { ...pair, incoming: status };
}

/** A recipient's withdrawal is a decline, so that the sender cannot repeat the interest. */
function withdrawInterest({ outgoing, incoming }: InterestPair): InterestPair {
  return {
    outgoing: outgoing === 'declined' ? outgoing : null,
    incoming: incoming === 'accepted' ? 'declined' : incoming,
  };
}

/** Returns the pair after the viewer's `action`. Repeating an action changes nothing. */
export function applyInterestAction(
  pair: InterestPair,
  action: InterestAction,
): InterestPair {
  switch (action) {
    case 'send':
      return sendInterest(pair);
    case 'accept':
      return answerInterest(pair, 'accepted');
    case 'decline':
      return answerInterest(pair, 'declined');
    case 'withdraw':
      return withdrawInterest(pair);
  }
}
