/** The fields that the rules read, for the actors `resident` and `owner`. */
export const DIRECT_THREAD = {
  kind: 'direct',
  residentId: 'resident',
  providerId: 'owner',
  memberIds: ['resident', 'owner'],
  unreadMemberIds: [],
  blockerIds: [],
  isClosed: false,
};

export const SUPPORT_THREAD = {
  ...DIRECT_THREAD,
  kind: 'support',
  providerId: null,
  memberIds: ['resident'],
};
