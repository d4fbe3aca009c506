export const messages = {
  offline: 'Chat needs a connection.',
  reconnecting: 'Reconnecting…',
  deletedAccount: 'Deleted account',
  list: {
    emptyTitle: 'No messages yet',
    emptyHint: 'Open a listing and tap Message to ask its owner a question.',
    ownMessage: 'You: {{body}}',
  },
  conversation: {
    openList: 'See my messages',
    notFound: 'This conversation is not available',
    signInHint: 'Sign in to read and answer your messages.',
    options: 'More options',
    viewListing: 'View listing',
  },
  intro: {
    direct: {
      title: 'Ask a question',
      hint: 'Ask about the price, the time or anything else. Replies arrive in Activity, under Messages.',
      safety:
        'Never share a PIN or an SMS code, and do not pay in advance to someone you have not checked.',
    },
    support: {
      title: 'How can we help?',
      hint: 'Tell us what happened, and name the listing or booking if there is one.',
      safety: 'Mohona never asks for your password, a PIN or an SMS code.',
    },
  },
  composer: { placeholder: 'Write a message', send: 'Send' },
  status: {
    sending: 'Sending',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent',
  },
  presence: { online: 'Online', typing: 'Typing…' },
  discard: {
    title: 'Discard this message?',
    message: 'Its text will be removed from this phone.',
  },
  restrictions: {
    suspended: 'Your account is suspended, so you can write only to Support.',
    ownListing: 'This is your own listing, so you cannot message it.',
    blockedByUser: 'You blocked this person. Neither of you can send messages.',
    unavailable: 'You can no longer send messages in this conversation.',
  },
  block: {
    action: 'Block this person',
    confirmTitle: 'Block this person?',
    consequence:
      'Neither of you will be able to message the other, about any listing. You can unblock them from Profile.',
    confirm: 'Block',
    blocked: 'Blocked',
    unblock: 'Unblock',
    unblocked: 'Unblocked',
  },
  report: {
    action: 'Report this person',
    hint: 'A moderator will read your reason and this person’s latest messages. They will not be told who reported them.',
    presets: [
      'Abuse or threats',
      'Fraud or asking for money',
      'Indecent messages',
      'Spam',
    ],
    submit: 'Send report',
    sent: 'Report sent. A moderator will review it.',
  },
  blockedPeople: {
    title: 'Blocked people',
    signInHint: 'Sign in to see the people you have blocked.',
    emptyTitle: 'You have not blocked anyone',
    emptyHint:
      'If someone bothers you, block them from the conversation or from their Matrimony profile.',
    scopes: { chat: 'Messages', matrimony: 'Matrimony' },
    unblockLabel: 'Unblock {{name}}',
    confirmTitle: 'Unblock {{name}}?',
    consequences: {
      chat: 'They will be able to message you again.',
      matrimony: 'They will be able to see your Matrimony profile again.',
    },
  },
  queue: {
    title: 'Support queue',
    statuses: {
      waiting: 'Waiting',
      answered: 'Answered',
      resolved: 'Resolved',
    },
    waitingTime: 'Waiting {{duration}}',
    emptyTitle: 'No conversations here',
    emptyHints: {
      waiting: 'Everyone has had a reply. New messages appear here at once.',
      answered: 'A conversation moves here when an agent replies.',
      resolved: 'A conversation moves here when an agent marks it resolved.',
    },
    markResolved: 'Mark resolved',
    markedResolved: 'Marked as resolved',
    stillOpen: 'A new message has just arrived, so this is still open.',
  },
  support: {
    title: 'Support',
    team: 'Mohona Support',
    openChat: 'Chat with us',
    agentOnline: 'An agent is online now',
    noAgentOnline:
      'No agent is online right now. Leave a message and we will reply in the app.',
    anyTime: 'Write to us at any time, day or night.',
    resolvedHint: 'Marked as resolved. Write again if you need more help.',
    commonQuestions: 'Common questions',
    questions: [
      {
        question: 'Does Mohona cost anything?',
        answer:
          'No. Searching, posting and booking are free, and the app takes no payments. You pay the doctor, hotel or operator directly.',
      },
      {
        question: 'The sign-in code has not arrived',
        answer:
          'Check that the number is right and that its SIM has a signal. You can ask for a new code after a minute, up to 5 times an hour. Only the newest code works, for 5 minutes.',
      },
      {
        question: 'How do I list my shop or service?',
        answer:
          'Sign in, open My listings from Profile and add a listing. Choose a category, fill in the details and submit it. It becomes public once a moderator approves it.',
      },
      {
        question: 'Why is my listing missing from Search?',
        answer:
          'Only approved listings are shown. A listing is reviewed again after every edit, and is paused after three reports. My listings shows its status.',
      },
      {
        question: 'Is my booking confirmed?',
        answer:
          'It is confirmed when Activity shows it as accepted. A request expires if it is not answered within 24 hours or before its start. You can cancel it there until it starts.',
      },
      {
        question: 'I need blood urgently',
        answer:
          'Open Blood on Home, choose the group and area, and call the donors. Post a request too, and matching donors will be told. If a life is in danger, call 999.',
      },
      {
        question: 'What works without internet?',
        answer:
          'Emergency numbers, schedules, places and the list of services stay on your phone after the first load. Posting, booking and chat need a connection.',
      },
      {
        question: 'Someone is bothering or cheating me',
        answer:
          'Open the conversation, tap the three dots at the top, and block or report the person. You can also report a listing from its page. If you are threatened, call 999.',
      },
      {
        question: 'How do I delete my account?',
        answer:
          'Choose Delete my account in Profile. Your listings and profiles are hidden at once, and are removed with your messages within 30 days. Bookings remain without your name or number.',
      },
    ],
  },
  errors: { unavailable: 'You cannot send messages about this listing.' },
};
