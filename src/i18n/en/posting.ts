export const posting = {
  photos: {
    camera: 'Camera',
    gallery: 'Gallery',
    cover: 'Cover photo',
    makeCover: 'Make cover',
    actionLabel: '{{action}}: photo {{position}}',
    remove: 'Remove photo {{position}}',
    uploading: 'Uploading',
    queued: 'Waiting',
    unfinished:
      'Some photos are not uploaded yet. Wait for them or remove them.',
    tooMany_one: 'You can add only {{count}} photo. Remove it to add another.',
    tooMany_other:
      'You can add up to {{count}} photos. Remove one to add another.',
    permissionDenied:
      'Allow Mohona to use the camera and photos in your phone’s settings.',
    unavailable: 'The camera or gallery could not be opened on this device.',
  },
  pin: {
    tapMap: 'Tap the map where it is.',
    noMap: 'Use your location while you are there, or enter its coordinates.',
    isSet: 'Pin set at {{coordinates}}',
    set: 'Set pin',
    remove: 'Remove pin',
    denied: 'Location is not allowed. Allow it, or set the pin another way.',
    unavailable:
      'Your location was not found. Switch location on, or set the pin another way.',
    enterCoordinates: 'Enter coordinates',
    coordinates: 'Latitude and longitude',
    coordinatesHint:
      'Press and hold the spot in your map app, then copy the two numbers.',
    invalidCoordinates: 'Enter two numbers, such as 23.2262, 90.6547.',
  },
  weekdays: {
    everyDay: 'Every day',
    exceptFriday: 'Every day but Friday',
    onlyFriday: 'Fridays only',
  },
  errors: {},
};
