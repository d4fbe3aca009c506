import { z } from 'zod';
import type { Access } from '../../../functions/src/core/access';
import { callables } from '../../../functions/src/features';
import type { User } from '../../../src/domain/accounts/user';
import { defineContract } from '../../../src/domain/callables/contract';
import { callAs } from '../../fixtures/callables';
import { createTestUser } from '../../fixtures/users';

interface WrongCaller {
  description: string;
  /** Null for a guest. */
  user: Partial<User> | null;
  expectedCode: string;
}

const guest = {
  description: 'a guest',
  user: null,
  expectedCode: 'common.signInRequired',
};
const deletingAccount: WrongCaller = {
  description: 'an account being deleted',
  user: { accountState: 'deleting' },
  expectedCode: 'common.signInRequired',
};
const inactiveCallers: WrongCaller[] = [
  guest,
  {
    description: 'a suspended account',
    user: { accountState: 'suspended' },
    expectedCode: 'common.accountSuspended',
  },
  deletingAccount,
];

function createWrongRole(role: User['role']): WrongCaller {
  return {
    description: `role ${role}`,
    user: { role },
    expectedCode: 'common.permissionDenied',
  };
}

const WRONG_CALLERS: Record<Access, WrongCaller[]> = {
  anyone: [],
  token: [guest],
  registered: [guest, deletingAccount],
  account: inactiveCallers,
  confirmedPhone: [
    ...inactiveCallers,
    {
      description: 'an account without a phone',
      user: { phone: null },
      expectedCode: 'common.phoneRequired',
    },
  ],
  moderator: [
    ...inactiveCallers,
    createWrongRole('resident'),
    createWrongRole('support'),
  ],
  support: [
    ...inactiveCallers,
    createWrongRole('resident'),
    createWrongRole('moderator'),
  ],
};

it('rejects an unknown callable name', async () => {
  const contract = defineContract({
    name: 'missing',
    request: z.null(),
    response: z.null(),
  });

  await expect(callAs(null, contract, null)).rejects.toMatchObject({
    code: 'common.invalidRequest',
  });
});

it('registers each callable name once', () => {
  const names = callables.map(callable => callable.contract.name);

  expect(names).toEqual([...new Set(names)]);
});

for (const { contract, access } of callables) {
  describe(contract.name, () => {
    for (const { description, user, expectedCode } of WRONG_CALLERS[access]) {
      it(`rejects ${description}`, async () => {
        const caller = user && (await createTestUser(user));

        await expect(callAs(caller, contract, {})).rejects.toMatchObject({
          code: expectedCode,
        });
      });
    }

    it('rejects a malformed payload', async () => {
      const role =
        access === 'moderator' || access === 'support' ? access : 'resident';
      const caller = await createTestUser({ role });

      await expect(
        callAs(caller, contract, ['malformed']),
      ).rejects.toMatchObject({
        code: 'common.invalidRequest',
      });
    });
  });
}
