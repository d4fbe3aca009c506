import { legal } from './legal';

export const accounts = {
  continue: 'Continue',
  contactSupport: 'Contact support',
  offline: 'This needs an internet connection.',
  languages: { bn: 'বাংলা', en: 'English' },
  roles: { moderator: 'Moderator', support: 'Support agent' },
  signIn: {
    title: 'Welcome to Mohona',
    message: 'Sign in or open an account with your mobile number.',
    or: 'or',
    useEmail: 'Use email instead',
    usePhone: 'Use mobile number instead',
  },
  phone: {
    label: 'Mobile number',
    placeholder: '01XXXXXXXXX',
    hint: 'We will send a 6-digit code by SMS.',
    sendCode: 'Send code',
    confirmTitle: 'Confirm your number',
    confirmMessage:
      'You do this once, so that the people you deal with can reach you.',
    changeTitle: 'Change your number',
    changeMessage:
      'Your number is {{phone}}. After the change, you sign in with the new one.',
    unchanged: 'This is already your number.',
    confirmed: 'Your number is confirmed',
  },
  code: {
    title: 'Enter the code',
    label: '6-digit code',
    sentTo: 'We sent a 6-digit code to {{phone}}.',
    changePhone: 'Change number',
    incomplete: 'Enter the 6 digits of the code.',
    resendIn_one: 'You can ask for a new code in {{count}} second',
    resendIn_other: 'You can ask for a new code in {{count}} seconds',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    deliveryHint:
      'Only the newest code works. If no SMS arrives, check the number and your signal, or try again tomorrow.',
  },
  sms: {
    signIn: 'Your Mohona sign-in code is {{code}}. Do not share it.',
    confirmPhone:
      'Your code to add this number to a Mohona account is {{code}}. Do not share it.',
    claimListing:
      'Your code to claim your listing on Mohona is {{code}}. Do not share it.',
    deleteAccount:
      'Your code to delete your Mohona account is {{code}}. Do not share it.',
  },
  email: {
    label: 'Email',
    password: 'Password',
    passwordHint: 'At least {{min}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    resetSent:
      'If {{email}} has an account, a link is on its way. Check the spam folder too.',
    signIn: {
      title: 'Sign in with email',
      message: 'Enter the email and password of your account.',
      action: 'Sign in',
      link: 'Back to sign-in',
    },
    signUp: {
      title: 'Open an account',
      message: 'Enter your email and choose a password.',
      action: 'Continue',
      link: 'Open an account',
    },
    reset: {
      title: 'Reset your password',
      message: 'We will email you a link to choose a new one.',
      action: 'Send link',
      link: 'Forgot password?',
    },
  },
  registration: {
    title: 'Tell us about you',
    message: 'One last step, and your account is ready.',
    consent: 'Your consent',
    acceptTerms: 'I accept the terms of use and the privacy policy.',
    termsRequired: 'Accept the terms to open an account.',
    action: 'Create account',
    restart: 'Start again',
    done: 'Your account is ready',
  },
  profile: {
    name: 'Your name',
    nameHint: 'People see it when you book or send a message.',
    saved: 'Your profile is saved',
    phoneVerified: 'Verified number',
    suspended:
      'Your account is suspended. Your listings and profiles are hidden, and you cannot post, book or message anyone but Support.',
    appeal: 'Appeal to Support',
    guest: {
      title: 'Do more with an account',
      message: 'Book, post, send messages and give blood.',
      action: 'Sign in',
    },
    unregistered: {
      title: 'Almost there',
      message: 'Add your name and area to open your account.',
      action: 'Finish signing up',
    },
  },
  menu: {
    staff: 'Your work',
    moderation: 'Moderation',
    content: 'My Mohona',
    postListing: 'Post a listing',
    donorProfile: 'Blood donor profile',
    matrimonyProfile: 'Matrimony profile',
    settings: 'Settings',
    editProfile: 'Edit profile',
    addPhone: 'Add',
    language: 'Language',
    help: 'Help and policies',
    account: 'Account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your reminders and unsent forms are removed from this phone. Your listings, bookings and messages stay in your account.',
    confirm: 'Yes, sign out',
    done: 'You are signed out',
  },
  legal,
  errors: {
    resendTooSoon:
      'A code was just sent to this number. Try again in {{seconds}} seconds.',
    wrongCode_zero:
      'That code is wrong, and no tries are left. Ask for a new code.',
    wrongCode_one: 'That code is wrong. You have {{count}} try left.',
    wrongCode_other: 'That code is wrong. You have {{count}} tries left.',
    codeExpired: 'This code no longer works. Ask for a new code.',
    codeLocked: 'Too many wrong tries. Ask for a new code.',
    phoneInUse:
      'Another account has this number. Use a different number, or sign out and sign in with this one.',
    phoneSuspended:
      'This number belonged to a suspended account, so it cannot be added.',
    signUpExpired: 'This sign-up has expired. Choose “Start again” below.',
    wrongCredentials: 'The email or password is wrong.',
    emailInUse:
      'This email already has an account. Sign in, or reset the password.',
    weakPassword:
      'Choose a stronger password, with letters, digits and a symbol.',
    tooManyRequests: 'Too many tries. Wait a while and try again.',
    accountDeleted: 'This account is being deleted.',
  },
};
