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

