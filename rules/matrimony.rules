match /matrimonyProfiles/{userId} {
  allow get: if isUser(userId);
}
