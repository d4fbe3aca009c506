export const search = {
  recent: 'Recent searches',
  clearRecent: 'Clear all',
  suggestions: 'Try searching for',
  scriptHint: 'Type it your way: ডাক্তার, daktar or doctor.',
  examples: {
    childDoctor: 'Child doctor',
    pharmacy: 'Pharmacy',
    launch: 'Launch',
    blood: 'Blood',
    electrician: 'Electrician',
    toLet: 'To let',
  },
  schedules: {
    launch: 'Launch schedule',
    train: 'Train schedule',
    bus: 'Bus schedule',
  },
  place: 'Place to visit',
  closestResults: 'No listing has all these words. These are the closest.',
  excludedCount_one: '{{count}} listing matches without the filters.',
  excludedCount_other: '{{count}} listings match without the filters.',
  noResults: 'Nothing found for “{{text}}”',
  noResultsHint:
    'Try a shorter name, or the kind of service, such as “pharmacy”.',
  supportHint: 'Tell us what you are looking for.',
};
