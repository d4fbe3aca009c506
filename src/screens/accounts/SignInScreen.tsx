import { useState } from 'react';
import { SkeletonList } from '../../components/SkeletonList';
import { useSession } from '../../hooks/useSession';
import { AuthScreen } from './AuthLayout';
import { EmailSignIn } from './signIn/EmailSignIn';
import { PhoneSignIn } from './signIn/PhoneSignIn';
import { RegistrationForm } from './signIn/RegistrationForm';
import { useCloseWhenDone } from './useCloseWhenDone';

function SignInMethods() {
  const [method, setMethod] = useState<'phone' | 'email'>('phone');
  return method === 'phone' ? (
    <PhoneSignIn onUseEmail={() => setMethod('email')} />
  ) : (
    <EmailSignIn onUsePhone={() => setMethod('phone')} />
  );
}

export function SignInScreen() {
  const { status } = useSession();
  useCloseWhenDone(status === 'signedIn');
  return (
    <AuthScreen>
      {status === 'guest' && <SignInMethods />}
      {status === 'loading' && <SkeletonList rowCount={2} />}
      {status === 'unregistered' && <RegistrationForm />}
    </AuthScreen>
  );
}
