match /bookings/{bookingId} {
  // A suspended account still sees what became of its bookings.
  allow read: if (isUser(resource.data.requesterId) || isUser(resource.data.providerId))
    && getCaller().accountState != 'deleting';
  // 'moderators' is MODERATORS_PROVIDER_ID.
  allow read: if resource.data.providerId == 'moderators' && hasRole('moderator');
}

match /availability/{availabilityId} { allow read: if true; }
