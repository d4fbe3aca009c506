export const moderation = {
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
  errors: {},
};
