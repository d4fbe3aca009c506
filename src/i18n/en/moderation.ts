import { categoryEditor } from './categoryEditor';
import { moderationHistory } from './moderationHistory';

export const moderation = {
  title: 'Moderation',
  offline: 'Connect to make decisions.',
  districtInformation: 'District information',
  unclaimedListings: 'Unclaimed listings',
  pastDecisions: 'Past decisions',
  counts: {
    pending: 'Pending',
    reported: 'Reported',
    tickets: 'Tickets',
  },
  collections: {
    categories: 'Categories',
    departures: 'Schedules',
    stops: 'Stops',
    emergencyContacts: 'Contacts',
    places: 'Places',
    events: 'Events',
    guides: 'Guides',
  },
  reason: {
    details: 'In your own words',
    required: 'Choose a reason or write one.',
  },
  editor: {
    empty: 'Nothing here yet',
    emptyHint: 'What you add appears on every phone within seconds.',
    offline: 'Connect to save changes.',
    deleteTitle: 'Delete this for everyone?',
    deleteMessage: 'It disappears from every phone. This cannot be undone.',
    confirmDelete: 'Yes, delete',
  },
  report: {
    title: 'Report listing',
    question: 'What is wrong with it?',
    privacy:
      'A moderator reads your report. The owner never learns who sent it.',
    submit: 'Send report',
    done: 'Thank you. A moderator will look at it.',
    offline: 'Connect to send a report.',
    presets: [
      'The phone number is wrong',
      'It has closed or is no longer offered',
      'The details or price are false',
      'It is a scam or asks for money in advance',
      'The words or photos are offensive',
    ],
  },
  badges: {
    new: 'New',
    edited: 'Edited',
    wasPaused: 'Was paused',
    pausedBy: {
      reports: 'Paused after reports',
      moderator: 'Paused by a moderator',
    },
  },
  pending: {
    title: 'Pending listings',
    oldest: 'Waiting longest',
    empty: {
      title: 'No listings are waiting',
      message: 'New and edited listings appear here as they arrive.',
    },
  },
  paused: {
    title: 'Paused listings',
    empty: {
      title: 'No listings are paused',
      message:
        'A listing paused by reports or by a moderator can be restored from here.',
    },
  },
  review: {
    title: 'Review listing',
    open: 'Review',
    fullListing: 'Full listing',
    samePhone: 'Other listings with this phone',
    sharedPhone:
      'This phone number is also on a listing that this owner does not own.',
    owner: 'Posted by',
    unconfirmedPhone: 'No confirmed phone',
    ownerInactive: 'This account is suspended or being deleted.',
    withdrawn: 'This listing was withdrawn or deleted',
    withdrawnHint:
      'If it is submitted again, it returns to the pending listings.',
  },
  changes: {
    title: 'Changed since the last approval',
    changed: '{{label}} changed',
    added: '{{label}} added',
    removed: '{{label}} removed',
    none: 'It reads the same as the approved version.',
  },
  fields: {
    title: 'Title',
    category: 'Category',
    description: 'Description',
    pin: 'Map pin',
    photos: 'Photos',
  },
  decisions: {
    keepPaused: 'Keep paused',
    approveListing: {
      action: 'Approve',
      done: 'Listing approved',
    },
    restoreListing: {
      action: 'Restore',
      done: 'Listing restored',
    },
    dismissReports: {
      action: 'Dismiss',
      done: 'Dismissed',
    },
    rejectListing: {
      action: 'Reject',
      done: 'Listing rejected',
      sheet: {
        title: 'Why is it rejected?',
        message:
          'The owner reads this reason, and can correct the listing and submit it again.',
        submitLabel: 'Reject listing',
        presets: [
          'The details are incomplete or unclear',
          'The phone number does not work',
          'It is in the wrong category',
          'It is already listed',
          'The words or photos break the rules',
        ],
      },
    },
    pauseListing: {
      action: 'Pause',
      done: 'Listing paused',
      sheet: {
        title: 'Why is it paused?',
        message:
          'It stays hidden until a moderator restores it. The owner reads this reason, so name no reporter.',
        submitLabel: 'Pause listing',
        presets: [
          'The details are wrong',
          'The business has closed',
          'It looks like a scam',
          'It has offensive content',
        ],
      },
    },
  },
  reports: {
    title: 'Reports',
    listings: 'Listings',
    people: 'People',
    deletedReason: 'The reporter has deleted their account.',
    statuses: {
      open: 'Open report',
      resolved: 'Resolved',
    },
    sources: {
      chat: 'Reported in chat',
      matrimony: 'Reported in Matrimony',
    },
    content: {
      chat: 'Their latest messages',
      matrimony: 'Their profile',
    },
    noListings: {
      title: 'No listings are reported',
      message:
        'Reports appear here by listing. Three reports pause a listing at once.',
    },
    noPeople: {
      title: 'Nobody is reported',
      message: 'Reports from chat and Matrimony appear here.',
    },
  },
  suspension: {
    action: 'Suspend',
    title: 'Suspend {{name}}?',
    message:
      'Their listings and profiles are hidden, their future bookings are cancelled, and they cannot post, book or send messages.',
    submit: 'Suspend account',
    done: 'Account suspended',
    presets: [
      'Harassment or threats',
      'Fraud',
      'False identity',
      'Repeated spam',
    ],
  },
  suspended: {
    title: 'Suspended accounts',
    reason: 'Reason',
    inheritedReason: 'An earlier account with this number was suspended.',
    restore: 'Restore account',
    restoreTitle: 'Restore {{name}}?',
    restoreMessage:
      'Their listings and profiles return, and they can use the app again.',
    confirmRestore: 'Yes, restore',
    restored: 'Account restored',
    empty: {
      title: 'No accounts are suspended',
      message: 'A suspended account can be restored from here.',
    },
  },
  history: moderationHistory,
  categories: categoryEditor,
  errors: {
    ownListing: 'You cannot report your own listing.',
    alreadyReported: 'You have already reported this listing.',
    listingChanged: 'This listing changed after you opened it. Check it again.',
    unseenReports: 'A new report has arrived. Read it before deciding.',
    ownerInactive:
      'It cannot be published while its owner’s account is suspended or being deleted.',
    staffAccount: 'A moderator or support agent cannot be suspended here.',
    accountUpdating:
      'The last change to this account is still being applied. Try again in a few minutes.',
    categoryHasListings:
      'This category has listings, so it cannot be deleted or change type.',
    categoryHasChildren:
      'This category has others inside it. Move or delete those first.',
    categoryHasGuides: 'This category has guides. Move or delete those first.',
    invalidParent:
      'A category can only be inside a main category. Choose another.',
    duplicateCategory: 'There is already a category with this name here.',
  },
};
