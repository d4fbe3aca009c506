export const deletion = {
  title: 'Delete my account',
  action: 'Delete account',
  signedOut: 'Sign in to the account that you want to delete.',
  summary:
    'Your account closes at once, and your information is erased within 30 days. This cannot be undone.',
  removedTitle: 'What is removed',
  removed: [
    'Your name, mobile number and email',
    'Your listings and photos',
    'Your donor and matrimony profiles, blood requests and interests',
    'Your messages',
    'Upcoming bookings that you made or received are cancelled',
  ],
  keptTitle: 'What is kept',
  kept: [
    'Bookings and moderation records, without your name, number or notes',
    'A scrambled form of your number, for 90 days, to prevent abuse',
  ],
  confirm: {
    title: 'Delete your account?',
    message:
      'You will be signed out on every phone, and nothing can be brought back.',
    action: 'Delete permanently',
    cancel: 'Keep my account',
  },
  done: {
    title: 'Your account is closed',
    message:
      'Your listings and profiles are no longer shown. The rest of your information is erased within 30 days.',
    action: 'Go to Home',
  },
  completionSms: 'Your Mohona account and its information have been deleted.',
  page: {
    byPhone: 'Confirm with your mobile number',
    byEmail: 'Confirm with email and password',
    restart: {
      phone: 'Use email instead',
      email: 'Use mobile number instead',
      code: 'Change the number or ask for a new code',
    },
  },
  errors: {
    accountNotFound:
      'No account has this number. If you have already deleted it, there is nothing more to do.',
  },
};
