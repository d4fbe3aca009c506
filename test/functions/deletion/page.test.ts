import { fetchFromEmulator } from '../../../dev/emulators/fetchFromEmulator';
import { readUser } from '../../../functions/src/core/access';
import {
  PASSWORD_QUOTA,
  verifyPassword,
} from '../../../functions/src/deletion/page/verifyPassword';
import { createWrongCode } from '../../fixtures/accounts';
import { FUNCTIONS_ORIGIN } from '../../fixtures/callables';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { setUpSmsInbox } from '../../support/smsInbox';

const PAGE_URL = `${FUNCTIONS_ORIGIN}/deleteAccountPage`;
const phone = '01000000001';
const inbox = setUpSmsInbox();
let user: TestUser;

async function postForm(fields: Record<string, string>): Promise<string> {
  const response = await fetchFromEmulator(`${PAGE_URL}?language=en`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

function postPassword(email: string, password: string): Promise<string> {
  return postForm({ intent: 'deleteWithPassword', email, password });
}

/** Submits the number and returns the hidden fields of the code form. */
async function openCodeForm(typedPhone: string) {
  const page = await postForm({ intent: 'requestCode', phone: typedPhone });
  const hiddenInputs = page.matchAll(
    /type="hidden" name="(\w+)" value="(.*?)"/g,
  );
  return Object.fromEntries(
    [...hiddenInputs].map(([, name, value]) => [name, value]),
  );
}

async function readAccountState() {
  return (await readUser(user.id))?.accountState;
}

beforeEach(async () => {
  user = await createTestUser({ phone });
});

it.each([
  { query: '', expectedText: 'যা থেকে যাবে' },
  { query: '?language=en', expectedText: 'What is kept' },
  { query: '?language=fr', expectedText: 'যা থেকে যাবে' },
])(
  'shows "$expectedText" for the query "$query"',
  async ({ query, expectedText }) => {
    const response = await fetchFromEmulator(PAGE_URL + query);

    expect(await response.text()).toContain(expectedText);
  },
);

it('deletes an account with the code sent to its number', async () => {
  const fields = await openCodeForm('+৮৮০ ১০০০-০০০০০১');

  const page = await postForm({
    ...fields,
    code: await inbox.waitForCode(phone),
  });

  expect(page).toContain('Your account is closed');
  expect(await readAccountState()).toBe('deleting');
});

it('keeps the account after a wrong code', async () => {
  const fields = await openCodeForm(phone);

  const page = await postForm({
    ...fields,
    code: createWrongCode(await inbox.waitForCode(phone)),
  });

  expect(page).toContain('You have 4 tries left.');
  expect(await readAccountState()).toBe('active');
});

it('says that a number has no account only after its code', async () => {
  const fields = await openCodeForm('01000000002');

  const page = await postForm({
    ...fields,
    code: await inbox.waitForCode('01000000002'),
  });

  expect(page).toContain('No account has this number.');
});

it('names the cause of an invalid number', async () => {
  expect(await postForm({ intent: 'requestCode', phone: '0100' })).toContain(
    'Enter 11 digits starting with 01. This has 4.',
  );
});

it('shows only the failed form, with its input', async () => {
  const page = await postForm({ intent: 'requestCode', phone: '0100' });

  expect(page.match(/<form/g)).toHaveLength(1);
  expect(page).toContain('value="0100"');
});

it('deletes an account with its email and password', async () => {
  const page = await postPassword(user.email, user.password);

  expect(page).toContain('Your account is closed');
  expect(await readAccountState()).toBe('deleting');
});

it('keeps the account after a wrong password', async () => {
  const page = await postPassword(user.email, 'wrong-password');

  expect(page).toContain('The email or password is wrong.');
  expect(await readAccountState()).toBe('active');
});

it('answers an unknown email like a wrong password', async () => {
  expect(await postPassword('unknown@mohona.test', 'password')).toContain(
    'The email or password is wrong.',
  );
});

it('limits password attempts per email and hour', async () => {
  const now = Date.now();
  for (let attempt = 0; attempt < PASSWORD_QUOTA.limit; attempt++) {
    await expect(
      verifyPassword({ ...user, password: 'wrong-password' }, now),
    ).rejects.toThrow();
  }

  await expect(verifyPassword(user, now)).rejects.toMatchObject({
    code: 'common.hourlyLimit',
  });
});

it('shows markup in a field as text', async () => {
  const page = await postPassword('"><b>name</b>', 'password');

  expect(page).toContain('value="&#34;&#62;&#60;b&#62;name&#60;/b&#62;"');
});

it('returns status 400 for a post without a form', async () => {
  expect((await fetchFromEmulator(PAGE_URL, { method: 'POST' })).status).toBe(
    400,
  );
});
