rules_version = '2';

// Everything that is not allowed here is denied. docs/data-model.md explains each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Role and account state come from the user document, because a token keeps
    // a revoked claim for up to an hour.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActive() {
      return request.auth != null && getCaller().accountState == 'active';
    }

    function hasRole(role) {
      return isActive() && getCaller().role == role;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Public data that only the server writes.
    match /published/manifest { allow get: if true; }
    match /listingIndex/{shardId} { allow read: if true; }
    match /categories/{categoryId} { allow read: if true; }
    match /emergencyContacts/{contactId} { allow read: if true; }
    match /events/{eventId} { allow read: if true; }
    match /places/{placeId} { allow read: if true; }
    match /guides/{guideId} { allow read: if true; }
    match /stops/{stopId} { allow read: if true; }
    match /departures/{departureId} { allow read: if true; }

    // `phoneCodes` and `phoneIndex` have no rule, so only the server reaches them.
    match /users/{uid} {
      function isValidProfile(user) {
        return isText(user.name, 2, 80)
          && isText(user.area, 1, 40)
          && user.language in ['bn', 'en']
          && user.mutedTopics is list
          && user.mutedTopics.size() <= 5
          && user.mutedTopics.hasOnly(['bookings', 'listings', 'messages', 'matrimony', 'blood']);
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && resource.data.accountState != 'deleting'
        && changesOnly(['name', 'area', 'language', 'mutedTopics'])
        && isValidProfile(request.resource.data);
    }

    match /donorProfiles/{userId} {
      function isValidDonorProfile(profile) {
        return profile.keys().hasOnly([
            'userId', 'bloodGroup', 'area', 'lastDonatedAt', 'available', 'allowedCallers', 'acceptsSms'
          ])
          && profile.userId == userId
          && profile.bloodGroup in ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-']
          && isText(profile.area, 1, 40)
          && (profile.lastDonatedAt == null
            || (profile.lastDonatedAt is timestamp && profile.lastDonatedAt <= request.time))
          && profile.available is bool
          && profile.allowedCallers in ['anyone', 'confirmed']
          && profile.acceptsSms is bool;
      }

      allow get, delete: if isUser(userId);
      allow create, update: if isUser(userId)
        && isActive()
        && getCaller().phone is string
        && isValidDonorProfile(request.resource.data);
    }

    match /bloodRequests/{requestId} {
      allow get: if isUser(resource.data.requesterId);
    }

    match /bookings/{bookingId} {
      // A suspended account still sees what became of its bookings.
      allow read: if (isUser(resource.data.requesterId) || isUser(resource.data.providerId))
        && getCaller().accountState != 'deleting';
      // 'moderators' is MODERATORS_PROVIDER_ID.
      allow read: if resource.data.providerId == 'moderators' && hasRole('moderator');
    }

    match /availability/{availabilityId} { allow read: if true; }

    match /matrimonyProfiles/{userId} {
      allow get: if isUser(userId);
    }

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

      // A suspended account appeals in its own support thread.
      function isAppeal(thread) {
        return thread.kind == 'support'
          && isUser(thread.residentId)
          && getCaller().accountState == 'suspended';
      }

      function canSend(thread) {
        return (isActive() || isAppeal(thread))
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
        allow delete: if isUser(uid) && getCaller().accountState != 'deleting';
      }
    }

    match /agentPresence/{uid} {
      allow read: if request.auth != null;
      allow create, update: if hasRole('support') && isOwnPresence(uid, 'responder');
      allow delete: if isUser(uid) && isActive();
    }

    match /reports/{reportId} { allow read: if hasRole('moderator'); }
    match /personReports/{reportId} { allow read: if hasRole('moderator'); }
    match /suspensions/{suspensionId} { allow read: if hasRole('moderator'); }
    match /auditLog/{entryId} { allow read: if hasRole('moderator'); }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.recipientId);
      allow update: if isUser(resource.data.recipientId)
        && changesOnly(['seenAt'])
        && request.resource.data.seenAt == request.time;
    }

    // Saving, submitting and deleting are callables, because they also change
    // photos, quotas and bookings.
    match /listings/{listingId} {
      function isApproved(listing) {
        return listing.status == 'approved' && listing.get('pausedBy', null) == null;
      }

      function isPausedByOwner(listing) {
        return listing.status == 'paused' && listing.get('pausedBy', null) == 'owner';
      }

      allow read: if resource.data.status == 'approved'
        || isUser(resource.data.ownerId)
        || hasRole('moderator');

      allow update: if isUser(resource.data.ownerId)
        && isActive()
        && changesOnly(['status', 'pausedBy', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && ((isApproved(resource.data) && isPausedByOwner(request.resource.data))
          || (isPausedByOwner(resource.data) && isApproved(request.resource.data)));
    }

    // Only the server knows which account answers a departure's requests.
    match /departureManagers/{departureId} {
      allow read, write: if false;
    }
  }
}
