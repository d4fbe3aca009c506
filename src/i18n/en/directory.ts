export const tabs = {
  Home: 'Home',
  Services: 'Services',
  Emergency: 'Emergency',
  Activity: 'Activity',
  Profile: 'Profile',
};

export const home = {
  searchPlaceholder: 'Find a doctor, launch or shop',
  shortSearchPlaceholder: 'Find a service',
  otherLanguageShort: 'বাং',
  switchLanguage: 'বাংলায় দেখুন',
  allServices: 'All services',
  post: 'Post a listing',
  postHint: 'Shop, service, house or job. It is free.',
  support: 'Ask Mohona support',
  supportHint: 'Write to us at any hour.',
  emergencyTitle: 'Emergency help',
  emergencyHint: 'Police, fire service, ambulance',
  upcomingEvents: 'Upcoming events',
  categoriesFailed: 'Connect to the internet once to download the services.',
};

export const services = {
  title: 'All services',
  features: 'In the district',
  otherCategories: 'More services',
  seeAllOf: 'See all: {{name}}',
  bookmarks: 'Saved',
  noBookmarks: 'Nothing saved yet',
  noBookmarksHint:
    'Tap the bookmark on a listing to keep it here, even offline.',
  browse: 'Browse services',
};

export const category = {
  nearMe: 'Near me',
  openNow: 'Open now',
  openToday: 'Open today',
  sitsToday: 'Available today',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  doctorCount_one: '{{count}} doctor',
  doctorCount_other: '{{count}} doctors',
  empty: 'Nothing listed here yet',
  emptyHint: 'New listings appear as soon as they are approved.',
  noMatches: 'Nothing matches these filters',
  noMatchesHint: 'Remove a filter or choose another area.',
  clearFilters: 'Clear filters',
  price: 'Price',
  minPrice: 'Lowest price',
  maxPrice: 'Highest price',
  applyPrice: 'Show results',
  priceOrderError: 'The highest price cannot be below the lowest.',
  priceFrom: 'From {{price}}',
  priceUpTo: 'Up to {{price}}',
  sort: 'Sort',
  defaultSort: 'Nearest or by area',
  priceOrders: {
    ascending: 'Lowest price first',
    descending: 'Highest price first',
  },
  offerType: 'Sale or rent',
  minBedrooms: '{{count}}+ bedrooms',
};

export const emergency = {
  title: 'Emergency',
  callNumber: 'Call {{number}}',
  callNumberHint: 'Police, fire and ambulance. Free, 24 hours.',
  types: {
    police: 'Police',
    fire: 'Fire',
    ambulance: 'Ambulance',
    hospital: 'Hospital',
    admin: 'Administration',
    other: 'Other',
  },
  nearestFirst: 'Nearest first',
  byArea: 'By area',
  moreContacts: 'More contacts',
  forHire: 'Ambulances for hire',
  helplines: 'National helplines',
  noContacts: 'No number of this kind yet',
  noContactsHint: 'In an emergency, call {{number}}.',
  contactsFailed:
    'Local numbers have not been downloaded yet. The national helplines work without internet.',
  shareLocation: 'Share my location',
  locationMessage: 'I need help. I am here: {{url}}',
  locationFailed:
    'Your location was not found. Switch on location and allow Mohona to use it.',
};

export const features = {
  blood: 'Blood',
  schedules: 'Schedules',
  matrimony: 'Matrimony',
  places: 'Places to visit',
  events: 'Events',
  administration: 'Local government',
  support: 'Support',
  bookmarks: 'Saved',
};

export const activity = {
  bookings: 'My Bookings',
  inbox: 'Inbox',
  messages: 'Messages',
  offline: 'Bookings and messages need a connection.',
  signInHint:
    'Your bookings, requests from customers and messages will be here.',
};
