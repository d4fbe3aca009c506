export const commonErrors = {
  network: 'Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
  invalidRequest:
    'Some of the details are not valid. Check them and try again.',
  signInRequired: 'Sign in to do this.',
  phoneRequired: 'Confirm your phone number to do this.',
  permissionDenied: 'You do not have permission to do this.',
  accountSuspended: 'Your account is suspended, so you cannot do this.',
  notFound: 'This is no longer available.',
  alreadySubmitted:
    'Your earlier attempt went through with different details. Check it before sending another.',
  dailyLimit:
    'You have reached the limit of {{limit}} a day. Try again tomorrow.',
  hourlyLimit:
    'You have reached the limit of {{limit}} an hour. Try again later.',
  smsUnavailable: 'The SMS could not be sent. Try again in a while.',
  notAnImage: 'This file is not a photo. Choose a JPEG, PNG or WebP photo.',
  photoTooLarge: 'This photo is larger than 5 MB. Choose a smaller one.',
};

export const validation = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  invalid: 'Check this value.',
  tooShort: 'Enter at least {{min}} characters.',
  tooLong: 'Enter at most {{max}} characters. This has {{length}}.',
  notNumber: 'Enter a number, using digits only.',
  notInteger: 'Enter a whole number.',
  tooSmall: 'Enter {{min}} or more.',
  notAbove: 'Enter more than {{min}}.',
  tooLarge: 'Enter {{max}} or less.',
  tooFew: 'Choose at least {{min}}.',
  tooMany: 'Choose at most {{max}}.',
  email: 'Enter an email address, such as name@example.com.',
  mobilePhone: 'Enter 11 digits starting with 01. This has {{length}}.',
  contactPhone:
    'Enter a mobile number, a landline with its area code, or a short code.',
};
