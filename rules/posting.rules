match /listings/{listingId} {
  allow read: if resource.data.status == 'approved'
    || isUser(resource.data.ownerId)
    || hasRole('moderator');
}
