import { useState } from 'react';
import {
  confirmPhoneContract,
  requestPhoneConfirmationCodeContract,
} from '../../domain/accounts/contracts';
import type { User } from '../../domain/accounts/user';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';
import { invokeCallable } from '../../services/callables';
import { AccountGate } from '../common/AccountGate';
import { AuthScreen } from './AuthLayout';
import { PhoneCodeFlow } from './code/PhoneCodeFlow';
import { useCloseWhenDone } from './useCloseWhenDone';

function PhoneConfirmation({ user }: { user: User }) {
  const { t, formatPhone } = useFormatter();
  const { clients } = useRuntime();
  const { showToast } = useDialogs();
  const [initialPhone] = useState(user.phone);
  const confirmation = useCallableMutation(confirmPhoneContract, {
    onSuccess: () => showToast(t('accounts.phone.confirmed')),
  });
  const isConfirmed = user.phone !== initialPhone;
  useCloseWhenDone(isConfirmed);

  if (isConfirmed) {
    return null;
  }
  return (
    <PhoneCodeFlow
      title={t(
        user.phone
          ? 'accounts.phone.changeTitle'
          : 'accounts.phone.confirmTitle',
      )}
      message={
        user.phone
          ? t('accounts.phone.changeMessage', {
              phone: formatPhone(user.phone),
            })
          : t('accounts.phone.confirmMessage')
      }
      currentPhone={user.phone}
      requestCode={phone =>
        invokeCallable(clients, requestPhoneConfirmationCodeContract, { phone })
      }
      submitCode={confirmation.mutateAsync}
    />
  );
}

export function ConfirmPhoneScreen() {
  return (
    <AuthScreen>
      <AccountGate icon="call">
        {user => <PhoneConfirmation user={user} />}
      </AccountGate>
    </AuthScreen>
  );
}
