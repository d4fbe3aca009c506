import { z } from 'zod';

/** In display order. */
export const BLOOD_GROUPS = [
  'A+',
  'B+',
  'O+',
  'AB+',
  'A-',
  'B-',
  'O-',
  'AB-',
] as const;
export type BloodGroup = (typeof BLOOD_GROUPS)[number];

export const bloodGroupSchema = z.enum(BLOOD_GROUPS);

/** As they appear in a group's name; `+` is RhD. */
const ANTIGENS = ['A', 'B', '+'];

/** Red cells are compatible when they carry no antigen that the recipient lacks. */
export function canDonateTo(
  donorGroup: BloodGroup,
  recipientGroup: BloodGroup,
): boolean {
  return ANTIGENS.every(
    antigen =>
      !donorGroup.includes(antigen) || recipientGroup.includes(antigen),
  );
}

/** Returns the groups, apart from its own, that `recipientGroup` can receive. */
export function getOtherCompatibleGroups(
  recipientGroup: BloodGroup,
): BloodGroup[] {
  return BLOOD_GROUPS.filter(
    group => group !== recipientGroup && canDonateTo(group, recipientGroup),
  );
}
