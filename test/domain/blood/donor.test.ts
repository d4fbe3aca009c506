import {
  createDonorFormSchema,
  getEligibleDate,
  isDonorEligible,
} from '../../../src/domain/blood/donor';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';

const lastDonatedAt = toTimestamp('2027-01-01');

describe('isDonorEligible', () => {
  it('is false until the end of day 89 in Dhaka', () => {
    expect(
      isDonorEligible({ lastDonatedAt }, toTimestamp('2027-04-01') - 1),
    ).toBe(false);
  });

  it('is true from the start of day 90 in Dhaka', () => {
    expect(isDonorEligible({ lastDonatedAt }, toTimestamp('2027-04-01'))).toBe(
      true,
    );
  });

  it('is true when lastDonatedAt is null', () => {
    expect(isDonorEligible({ lastDonatedAt: null }, lastDonatedAt)).toBe(true);
  });
});

it('returns day 90 as the eligible date', () => {
  expect(getEligibleDate(lastDonatedAt)).toBe('2027-04-01');
});

describe('the donor form', () => {
  const schema = createDonorFormSchema(toTimestamp('2027-01-01', '00:30'));
  const input = {
    bloodGroup: 'O-',
    area: 'kachua',
    available: true,
    allowedCallers: 'anyone',
    acceptsSms: false,
  };

  it('converts a donation today to the start of the Dhaka day', () => {
    expect(
      schema.parse({ ...input, lastDonatedAt: '2027-01-01' }),
    ).toMatchObject({ lastDonatedAt });
  });

  it('rejects a donation tomorrow', () => {
    const { error } = schema.safeParse({
      ...input,
      lastDonatedAt: '2027-01-02',
    });

    expect(error?.issues).toMatchObject([{ path: ['lastDonatedAt'] }]);
  });
});
