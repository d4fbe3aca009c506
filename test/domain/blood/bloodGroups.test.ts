import {
  BLOOD_GROUPS,
  canDonateTo,
} from '../../../src/domain/blood/bloodGroups';

it.each([
  ['A+', ['A+', 'O+', 'A-', 'O-']],
  ['B+', ['B+', 'O+', 'B-', 'O-']],
  ['O+', ['O+', 'O-']],
  ['AB+', ['A+', 'B+', 'O+', 'AB+', 'A-', 'B-', 'O-', 'AB-']],
  ['A-', ['A-', 'O-']],
  ['B-', ['B-', 'O-']],
  ['O-', ['O-']],
  ['AB-', ['A-', 'B-', 'O-', 'AB-']],
] as const)(
  'lets %s receive red cells from exactly %j',
  (recipientGroup, expectedGroups) => {
    expect(
      BLOOD_GROUPS.filter(donorGroup =>
        canDonateTo(donorGroup, recipientGroup),
      ),
    ).toEqual(expectedGroups);
  },
);
