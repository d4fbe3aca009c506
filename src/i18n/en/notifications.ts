export const notifications = {
  title: 'Notifications',
  bellLabel: 'Notifications, {{count}} new',
  channelName: 'Updates and reminders',
  unseen: 'New',
  markAllSeen: 'Mark all as read',
  empty: 'No notifications yet',
  emptyHint: 'News of your bookings, listings and messages appears here.',
  smsFooter: 'See the Mohona app.',
  titles: {
    bookingRequested: 'New booking request',
    bookingAccepted: 'Your booking was accepted',
    bookingDeclined: 'Your booking was declined',
    bookingCancelled: 'A booking was cancelled',
    bookingExpired: 'Your booking request got no answer',
    listingApproved: 'Your listing is published',
    listingRejected: 'Your listing was not approved',
    listingPaused: 'Your listing was paused',
    listingRestored: 'Your listing is public again',
    messageReceived: 'New message',
    interestReceived: 'Someone is interested in your profile',
    interestAccepted: 'Your interest was accepted',
    bloodRequested: 'Blood is needed',
    bloodOffered: 'A donor can give blood',
  },
  permission: {
    denied: 'Alerts from Mohona are turned off on this phone.',
    allow: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    introduction:
      'Choose what alerts you. Anything you turn off sends no alert or SMS, but stays under the bell on Home.',
    delivery:
      'Alerts appear while Mohona is open. Booking news that you have not seen within 15 minutes comes by SMS, and urgent news comes at once.',
    offline: 'Connect to change these settings.',
    signedOut: 'Then choose what alerts you.',
  },
  topics: {
    bookings: {
      label: 'Bookings',
      hint: 'Requests, answers and cancellations',
    },
    listings: {
      label: 'My listings',
      hint: 'Approvals, rejections and pauses',
    },
    messages: { label: 'Messages', hint: 'New messages and support replies' },
    matrimony: { label: 'Matrimony', hint: 'New and accepted interests' },
    blood: {
      label: 'Blood',
      hint: 'Requests for your group and donors’ answers',
    },
  },
};
