export const legal = {
  Terms: {
    title: 'Terms of use',
    summary:
      'Mohona helps you find people and services in your district. Be honest, be respectful, and check before you pay.',
    sections: [
      {
        title: 'What Mohona does',
        text: 'Mohona lists services and passes on bookings and messages. It does not provide those services and takes no payment. You agree the price with the provider and pay them directly.',
      },
      {
        title: 'Your account',
        text: 'Use your own name and mobile number. One number belongs to one account. Never tell anyone your code or password; our staff will never ask for them. You must be 18 or over to use Matrimony.',
      },
      {
        title: 'What you post',
        text: 'Post only true information, and only photos that you have the right to use. What you post stays yours, and you allow Mohona to show it in the app until you delete it. A moderator reviews each listing before it is public.',
      },
      {
        title: 'What is not allowed',
        text: 'We do not tolerate fraud, harassment, threats, hateful or obscene content, illegal goods or services, buying or selling blood, pretending to be someone else, or collecting other people’s numbers.',
      },
      {
        title: 'Reports and suspension',
        text: 'You can report a listing, and block or report a person. Moderators may remove content or suspend an account that breaks these terms. Deleting a suspended account and signing up again does not lift the suspension.',
      },
      {
        title: 'Check for yourself',
        text: 'Prices, hours and schedules can change, and a review by a moderator is not a guarantee. Check qualifications and papers yourself, and never pay in advance for a job. Have donated blood tested at a hospital.',
      },
      {
        title: 'Emergencies',
        text: 'The Emergency screen is a list of phone numbers. Mohona does not send help. If you are in danger, call 999.',
      },
      {
        title: 'Leaving, and questions',
        text: 'You can delete your account from Profile at any time. For a question or a complaint, write to Support.',
      },
    ],
  },
  Privacy: {
    title: 'Privacy policy',
    summary:
      'We keep only what the app needs. We do not sell your information, and you can delete it at any time.',
    sections: [
      {
        title: 'What we keep',
        text: 'You can browse without an account. With one, we keep your name, area, language and mobile number or email, and what you add: listings, photos, bookings, messages, reports, blood requests, and donor or matrimony profiles.',
      },
      {
        title: 'Your location',
        text: 'Distances are worked out on your phone. We receive a position only when you set it as the pin of a listing. We remove the location stored inside a photo that you upload.',
      },
      {
        title: 'Listings and bookings',
        text: 'Everyone can see an approved listing and its phone number. The two sides of a booking see each other’s name and number.',
      },
      {
        title: 'Blood and Matrimony',
        text: 'A listed donor’s name, blood group and area are public, and the donor chooses who may get their number. Answering a blood request gives both sides each other’s number. Only members see a matrimony profile. They never see your birth date, and they see your number only after an interest is accepted.',
      },
      {
        title: 'Messages',
        text: 'A conversation is shown to the people in it, and a support chat to our support staff. When someone reports a conversation or a profile, moderators see the reported content.',
      },
      {
        title: 'Companies that work for us',
        text: 'Google Firebase stores the data, handles sign-in and receives crash reports, on servers outside Bangladesh. An SMS company receives your number and the text of each SMS. Google or Apple supplies the maps.',
      },
      {
        title: 'Deleting your information',
        text: 'Choose “Delete my account” in Profile. Your listings and profiles are hidden at once, and your information is erased within 30 days. Bookings and moderation records remain without your name, number or notes. For 90 days we keep a scrambled form of your number, so that signing up again clears neither a suspension nor the limit of one report per listing.',
      },
    ],
  },
};
