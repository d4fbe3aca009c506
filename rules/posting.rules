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
