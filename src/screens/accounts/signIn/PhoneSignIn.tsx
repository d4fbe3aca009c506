import { Button } from '../../../components/Button';
import { requestSignInCodeContract } from '../../../domain/accounts/contracts';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import { signInWithPhone } from '../../../services/accounts';
import { invokeCallable } from '../../../services/callables';
import { PhoneCodeFlow } from '../code/PhoneCodeFlow';
import { LegalLinks } from './LegalLinks';
import { OrDivider } from './OrDivider';

export function PhoneSignIn({ onUseEmail }: { onUseEmail(): void }) {
  const { t, language } = useFormatter();
  const { clients } = useRuntime();
  return (
    <PhoneCodeFlow
      title={t('accounts.signIn.title')}
      message={t('accounts.signIn.message')}
      requestCode={phone =>
        invokeCallable(clients, requestSignInCodeContract, { phone, language })
      }
      submitCode={submission => signInWithPhone(clients, submission)}
    >
      <OrDivider />
      <Button
        label={t('accounts.signIn.useEmail')}
        variant="secondary"
        icon="mail-outline"
        onPress={onUseEmail}
      />
      <LegalLinks />
    </PhoneCodeFlow>
  );
}
