export const matrimony = {
  offline: 'Profiles and interests need a connection.',
  tabs: { browse: 'Browse', interests: 'Interests', profile: 'My profile' },
  fields: { age: 'Age', religion: 'Religion', education: 'Education' },
  genders: { female: 'Bride', male: 'Groom' },
  religions: {
    islam: 'Islam',
    hinduism: 'Hinduism',
    buddhism: 'Buddhism',
    christianity: 'Christianity',
    other: 'Other',
  },
  educationLevels: {
    belowSecondary: 'Below SSC',
    secondary: 'SSC or Dakhil',
    higherSecondary: 'HSC or Alim',
    diploma: 'Diploma',
    bachelor: "Bachelor's degree",
    master: "Master's degree",
    doctorate: 'MPhil or PhD',
    qawmi: 'Qawmi madrasa',
  },
  intro: {
    title: 'Find a bride or groom nearby',
    message:
      'Create a profile, browse others and send your interest. For ages 18 and over.',
    members: {
      title: 'For members only',
      message: 'Only people with a profile of their own can see profiles.',
    },
    phone: {
      title: 'Your number stays private',
      message:
        "When an interest is accepted, both of you see each other's number.",
    },
    photo: {
      title: 'You decide what shows',
      message:
        'Nobody sees your birth date. Your photo shows only after acceptance, unless you choose otherwise.',
    },
    action: 'Create my profile',
  },
  filters: {
    female: 'Brides',
    male: 'Grooms',
    minAge: 'Youngest',
    maxAge: 'Oldest',
    ageFrom: 'Age {{min}}+',
    ageRange: 'Age {{min}}–{{max}}',
    ageOrderError: 'This is lower than the youngest age.',
    anyAge: 'Any age',
    apply: 'Show profiles',
    clear: 'Clear filters',
  },
  browse: {
    open: 'Browse profiles',
    hidden:
      'Your profile is hidden. Show it under My profile to send or accept an interest.',
    empty: 'No profiles found',
    emptyHint:
      'New members appear here as they join. Look again in a few days.',
    filteredHint: 'Try a wider age range or fewer filters.',
  },
  lists: {
    received: {
      label: 'Received',
      empty: 'No interest is waiting for your answer',
    },
    sent: { label: 'Sent', empty: 'None of your interests is waiting' },
    accepted: { label: 'Accepted', empty: 'No accepted interests yet' },
  },
  relationships: {
    none: 'Phone shown once accepted',
    sent: 'Waiting for an answer',
    received: 'Interested in you',
    accepted: 'Accepted',
    declined: 'Not accepted',
  },
  interest: {
    quota: '{{remainingCount}} of {{limit}} interests left today',
    send: { action: 'Send interest', done: 'Interest sent' },
    accept: {
      action: 'Accept',
      title: 'Accept this interest?',
      message: "You and {{name}} will see each other's number and photo.",
      confirm: 'Yes, accept',
      done: 'You can now call each other',
    },
    decline: {
      action: 'Decline',
      title: 'Decline this interest?',
      message: '{{name}} will not be able to send you another.',
      confirm: 'Yes, decline',
      done: 'Interest declined',
    },
    withdraw: {
      action: 'Withdraw',
      title: 'Withdraw your interest?',
      message: "You and {{name}} will not see each other's number here.",
      confirm: 'Yes, withdraw',
      done: 'Interest withdrawn',
    },
  },
  member: {
    nameAndAge: '{{name}}, {{age}}',
    about: 'About',
    phoneWithheld: 'Show your profile to see this number.',
    photoWithheld: 'The photo is shown once an interest is accepted.',
    unavailable: 'This profile is not available',
  },
  block: {
    action: 'Block',
    title: 'Block this member?',
    message:
      'You and {{name}} will no longer see each other in Matrimony. You can undo this from Profile.',
    confirm: 'Yes, block',
    done: 'Blocked',
  },
  report: {
    action: 'Report',
    title: 'Report this profile',
    message: 'A moderator will review it. The member is not told who reported.',
    presets: [
      'False details or photo',
      'Asked for money',
      'Harassment',
      'Under 18',
    ],
    submit: 'Send report',
    done: 'Report sent. Thank you.',
  },
  own: {
    edit: 'Edit profile',
    birthDate: 'Birth date, seen only by you',
    phoneAudience: 'Your number shows',
    photoAudience: 'Your photo shows',
    acceptedOnly: 'Once accepted',
    allMembers: 'To all members',
  },
  form: {
    title: 'Matrimony profile',
    gender: 'You are the',
    displayName: 'Name to show',
    displayNameHint: 'A first name or nickname is enough.',
    birthDate: 'Birth date',
    birthDateHint: 'Others see only your age.',
    about: 'About you',
    aboutHint:
      'Your work, your family and whom you hope to meet. No phone numbers.',
    containsPhone:
      'Remove the phone number. Yours is shared once an interest is accepted.',
    photo: 'Photo',
    unfinishedUpload: 'Wait for the photo to upload, or remove it.',
    isPhotoPublic: 'Show my photo to all members',
    isPhotoPublicHint: 'When off, it shows only after an interest is accepted.',
    visible: 'Show my profile',
    visibleHint:
      'When off, nobody sees your profile, and no numbers are shared, even after acceptance.',
  },
  deletion: {
    action: 'Delete matrimony profile',
    title: 'Delete your matrimony profile?',
    message:
      'Your profile, photo and interests will be removed. Your account stays.',
  },
  errors: {
    underage: 'You must be 18 or older to have a profile.',
    implausibleAge: 'Check the year of birth.',
    profileRequired: 'Create your own profile first.',
    profileHidden: 'Your profile is hidden. Switch on “Show my profile” first.',
    memberUnavailable: 'This profile is no longer available.',
    interestDeclined:
      'Your interest was not accepted, so it cannot be sent again.',
    noReceivedInterest: 'This interest is no longer waiting for your answer.',
  },
};
