export const claims = {
  stepsTitle: 'How it works',
  steps: {
    receiveCode: {
      title: 'Get a code on {{phone}}',
      hint: 'We send it to the number on the listing.',
    },
    enterCode: {
      title: 'Enter the code here',
      hint: 'It works for 5 minutes.',
    },
    manageListing: {
      title: 'The listing becomes yours',
      hint: 'Keep its details, hours and photos up to date.',
    },
  },
  wrongPhone: 'Is the number wrong or no longer in use?',
  done: {
    title: 'This listing is yours',
    message: 'You can now manage {{title}} from My listings.',
  },
  unavailable: {
    title: 'This listing cannot be claimed',
    message:
      'It already has an owner, or it has been removed. If it is yours, tell us.',
  },
  errors: {
    notClaimable: 'This listing already has an owner, or it has been removed.',
  },
};
