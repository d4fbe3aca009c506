import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { grantRole } from '../../../functions/src/accounts/grantRole';
import { readUser } from '../../../functions/src/core/access';
import { createTestUser } from '../../fixtures/users';

function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    'npm',
    ['run', '--silent', 'grant-role', '--', ...commandArguments],
    { env: process.env },
  );
}

describe('grantRole', () => {
  it('finds an account by email', async () => {
    const user = await createTestUser();

    await grantRole(user.email, 'support');

    expect(await readUser(user.id)).toMatchObject({ role: 'support' });
  });

  it.each(['01000000001', 'unknown@mohona.test'])(
    'rejects the unknown account %s',
    async account => {
      await expect(grantRole(account, 'moderator')).rejects.toThrow(
        `no account found for "${account}"`,
      );
    },
  );

  it('rejects a value that is neither a phone nor an email', async () => {
    await expect(grantRole('0100', 'moderator')).rejects.toThrow(
      '11-digit phone',
    );
  });
});

describe('npm run grant-role', () => {
  it('grants a role by phone and names the account', async () => {
    const user = await createTestUser({
      name: 'Sharmin',
      phone: '01000000001',
    });

    const { stdout } = await runCommand('+880 1000-000001', 'moderator');

    expect(stdout).toBe('Sharmin (01000000001) now has the role moderator.\n');
    expect(await readUser(user.id)).toMatchObject({ role: 'moderator' });
  });

  it('prints its usage and exits with status 1 for an unknown role', async () => {
    await expect(runCommand('01000000001', 'admin')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('<resident|moderator|support>'),
    });
  });
});
