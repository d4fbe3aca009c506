// Only the server knows which account answers a departure's requests.
match /departureManagers/{departureId} {
  allow read, write: if false;
}
