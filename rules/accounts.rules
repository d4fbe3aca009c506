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
