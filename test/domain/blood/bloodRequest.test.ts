import {
  createBloodRequestFormSchema,
  getBloodRequestStatus,
} from '../../../src/domain/blood/bloodRequest';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';

const now = toTimestamp('2027-01-10', '12:00');

it.each([
  ['open', 1, 'open'],
  ['open', 0, 'closed'],
  ['fulfilled', -1, 'fulfilled'],
] as const)(
  'reads status %s with neededBy %i ms ahead as %s',
  (status, offsetMs, expectedStatus) => {
    expect(
      getBloodRequestStatus({ status, neededBy: now + offsetMs }, now),
    ).toBe(expectedStatus);
  },
);

describe('the request form', () => {
  const schema = createBloodRequestFormSchema(now);
  const input = {
    bloodGroup: 'B+',
    units: '2',
    hospital: 'General Hospital',
    area: 'kachua',
    neededDate: '2027-01-10',
    neededTime: '18:30',
  };

  it('reads the date and time in Dhaka', () => {
    expect(schema.parse(input).neededBy).toBe(
      Date.parse('2027-01-10T12:30:00Z'),
    );
  });

  it('accepts units in Bangla digits', () => {
    expect(schema.parse({ ...input, units: '৩' }).units).toBe(3);
  });

  it.each([
    [{ units: '0' }, 'units'],
    [{ units: '11' }, 'units'],
    [{ neededTime: '' }, 'neededTime'],
    [{ neededTime: '11:59' }, 'neededTime'],
    [{ neededDate: '2028-01-11' }, 'neededTime'],
  ])('rejects %j at the field %s', (overrides, expectedField) => {
    const { error } = schema.safeParse({ ...input, ...overrides });

    expect(error?.issues).toMatchObject([{ path: [expectedField] }]);
  });
});
