import type { ContactType, EmergencyContact } from './emergencyContact';

const RESPONDER_TYPES: ContactType[] = [
  'police',
  'fire',
  'ambulance',
  'hospital',
];

/** Splits `sortedContacts` into the first of each responder type and the rest, keeping their order. */
export function splitNearestResponders(sortedContacts: EmergencyContact[]) {
  const firstOfEachType = RESPONDER_TYPES.map(type =>
    sortedContacts.find(contact => contact.type === type),
  );
  return {
    nearestContacts: sortedContacts.filter(contact =>
      firstOfEachType.includes(contact),
    ),
    otherContacts: sortedContacts.filter(
      contact => !firstOfEachType.includes(contact),
    ),
  };
}
