import {
  createNewPhoneSchema,
  credentialsSchema,
  newCredentialsSchema,
} from '../../../src/domain/accounts/forms';
import { codeSchema } from '../../../src/domain/accounts/phoneCode';
import { bn } from '../../../src/i18n/bn';

describe('codeSchema', () => {
  it.each(['012345', '০১২৩৪৫', ' 012 345 ', 'Your code is 012345.'])(
    'reads "%s" as 012345',
    text => {
      expect(codeSchema.parse(text)).toBe('012345');
    },
  );

  it.each(['', '12345', '1234567', 'abcdef'])('rejects "%s"', text => {
    expect(codeSchema.safeParse(text).success).toBe(false);
  });
});

describe('credentialsSchema', () => {
  it('normalises the email and leaves the password as typed', () => {
    expect(
      credentialsSchema.parse({
        email: ' Mitu@Example.com ',
        password: ' Secret ',
      }),
    ).toEqual({
      email: 'mitu@example.com',
      password: ' Secret ',
    });
  });
});

describe('newCredentialsSchema', () => {
  it.each([
    { password: '1234567', isValid: false },
    { password: '12345678', isValid: true },
  ])('returns $isValid for the password $password', ({ password, isValid }) => {
    expect(
      newCredentialsSchema.safeParse({ email: 'mitu@example.com', password })
        .success,
    ).toBe(isValid);
  });
});

describe('createNewPhoneSchema', () => {
  it('rejects the current number in another format', () => {
    expect(
      createNewPhoneSchema('01000000001').safeParse({
        phone: '+880 1000-000001',
      }).success,
    ).toBe(false);
  });
});

it.each(Object.entries(bn.accounts.sms))(
  'fits the Bangla %s text in one 70-character SMS',
  (_purpose, text) => {
    expect(text.replace('{{code}}', '123456').length).toBeLessThanOrEqual(70);
  },
);
