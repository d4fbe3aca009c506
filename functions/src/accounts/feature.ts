import { deleteDocuments } from '../core/documents';
import type { ServerFeature } from '../core/feature';
import { confirmPhone, requestPhoneConfirmationCode } from './confirmPhone';
import { deleteExpiredSignUps } from './deleteExpiredSignUps';
import { queryPhonesByUid } from './phoneIndex';
import { registerAccount } from './registerAccount';
import { requestSignInCode, signInWithCode } from './signIn';

export const accountsFeature: ServerFeature = {
  callables: [
    requestSignInCode,
    signInWithCode,
    registerAccount,
    requestPhoneConfirmationCode,
    confirmPhone,
  ],
  maintenanceSteps: { deleteExpiredSignUps },
  accountHooks: { purge: uid => deleteDocuments(queryPhonesByUid(uid)) },
};
