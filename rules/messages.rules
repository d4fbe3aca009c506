function isOwnPresence(uid, side) {
  let presence = request.resource.data;
  return isUser(uid)
    && presence.keys().hasOnly(['userId', 'side', 'isTyping', 'updatedAt'])
    && presence.userId == uid
    && presence.side == side
    && presence.isTyping is bool
    && presence.updatedAt == request.time;
}

match /threads/{threadId} {
  function getThread() {
    return get(/databases/$(database)/documents/threads/$(threadId)).data;
  }

  function isCallerIn(uids) {
    return request.auth != null && request.auth.uid in uids;
  }

  function isParticipant(thread) {
    return isCallerIn(thread.memberIds)
      || (thread.kind == 'support' && hasRole('support'));
  }

  function canSend(thread) {
    return isActive()
      && isParticipant(thread)
      && !thread.isClosed
      && thread.blockerIds.size() == 0;
  }

  function getCallerSide(thread) {
    return isUser(thread.residentId) ? 'resident' : 'responder';
  }

  function isOwnNewMessage(message) {
    return message.keys().hasOnly(['threadId', 'senderId', 'senderSide', 'body', 'sentAt', 'readAt'])
      && message.threadId == threadId
      && isUser(message.senderId)
      && message.senderSide == getCallerSide(getThread())
      && isText(message.body, 1, 2000)
      && message.sentAt == request.time
      && message.readAt == null;
  }

  // unreadMemberIds is a subset of memberIds. The badge's query filters on it alone.
  allow read: if isParticipant(resource.data) || isCallerIn(resource.data.unreadMemberIds);

  match /messages/{messageId} {
    allow read: if isParticipant(getThread());
    allow create: if canSend(getThread())
      && messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
      && isOwnNewMessage(request.resource.data);
  }

  match /presence/{uid} {
    allow read: if isParticipant(getThread());
    allow create, update: if canSend(getThread())
      && isOwnPresence(uid, getCallerSide(getThread()));
    allow delete: if isUser(uid) && isActive();
  }
}

match /agentPresence/{uid} {
  allow read: if request.auth != null;
  allow create, update: if hasRole('support') && isOwnPresence(uid, 'responder');
  allow delete: if isUser(uid) && isActive();
}
