match /notifications/{notificationId} {
  allow read: if isUser(resource.data.recipientId);
  allow update: if isUser(resource.data.recipientId)
    && changesOnly(['seenAt'])
    && request.resource.data.seenAt == request.time;
}
