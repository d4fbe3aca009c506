import { FieldValue } from 'firebase-admin/firestore';
import { registerAccountContract } from '../../../src/domain/accounts/contracts';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { auth, db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { inheritSuspension } from '../suspension/records';
import { phoneIndexCollection, queryPhonesByUid } from './phoneIndex';
import { ignoreMissingAuthUser, userCollection } from './users';

export const registerAccount = defineCallable(
  registerAccountContract,
  'token',
  async ({ name, area, language }, { caller, now }) => {
    const reference = userCollection.doc(caller.id);
    // The token of a deleted account stays valid for up to an hour.
    const authUser = await auth.getUser(caller.id).catch(ignoreMissingAuthUser);

    await db.runTransaction(async transaction => {
      if ((await transaction.get(reference)).exists) {
        return;
      }
      const phoneEntries = await transaction.get(
        queryPhonesByUid(caller.id).limit(1),
      );
      const phone = phoneEntries.docs[0]?.id ?? null;
      if (!authUser || authUser.disabled || !(phone || authUser.email)) {
        throw new AppError(
          'accounts.signUpExpired',
          'caller has no sign-in method',
        );
      }
      const isSuspended = await inheritSuspension(
        transaction,
        { id: caller.id, name, phone },
        now,
      );
      const user: User = {
        id: caller.id,
        authId: caller.id,
        name,
        phone,
        area,
        language,
        mutedTopics: [],
        role: 'resident',
        accountState: isSuspended ? 'suspended' : 'active',
        termsAcceptedAt: now,
        createdAt: now,
        deletionRequestedAt: null,
      };
      transaction.create(reference, toDocumentData(user));
      if (phone) {
        transaction.update(phoneIndexCollection.doc(phone), {
          signUpExpiresAt: FieldValue.delete(),
        });
      }
    });
    return {};
  },
);
