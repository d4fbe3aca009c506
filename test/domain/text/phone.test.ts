import {
  contactPhoneSchema,
  mobilePhoneSchema,
} from '../../../src/domain/text/phone';

describe('mobilePhoneSchema', () => {
  it.each([
    '01000000001',
    '01000-000001',
    '০১০০০০০০০০১',
    '+৮৮০ ১০০০-০০০০০১',
    '+88 01000-000001',
    '8801000000001',
    '+880 01000000001',
    '008801000000001',
    '\u202a+880 1000-000001\u202c',
    '\u2066+880 1000-000001\u2069',
  ])('normalises %s', input => {
    expect(mobilePhoneSchema.parse(input)).toBe('01000000001');
  });

  it.each([
    '',
    '0100000000',
    '010000000012',
    '02000000001',
    '999',
    '0100000000a',
  ])('rejects "%s"', input => {
    expect(mobilePhoneSchema.safeParse(input).success).toBe(false);
  });
});

describe('contactPhoneSchema', () => {
  it.each([
    ['৯৯৯', '999'],
    ['16263', '16263'],
    ['0841-63000', '084163000'],
    ['+880 2-334400000', '02334400000'],
  ])('accepts %s as %s', (input, expectedPhone) => {
    expect(contactPhoneSchema.parse(input)).toBe(expectedPhone);
  });

  it('rejects a mobile number with a missing digit', () => {
    expect(contactPhoneSchema.safeParse('0100000000').success).toBe(false);
  });
});
