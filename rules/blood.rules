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
