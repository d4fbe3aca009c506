import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import type { Role, User } from '../../domain/accounts/user';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface AccountGateProps {
  icon?: IconName;
  /** Tells a guest what signing in gives them here. */
  message?: string;
  requiredRole?: Role;
  children(user: User): ReactNode;
}

/** Shows the signed-out or refused state in place of content that needs an account or a role. */
export function AccountGate({
  icon = 'person',
  message,
  requiredRole,
  children,
}: AccountGateProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { status, user } = useSession();

  if (status === 'loading') {
    return <SkeletonList />;
  }
  if (!user) {
    return (
      <EmptyState
        icon={icon}
        title={t('common.signedOut')}
        message={message}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (requiredRole && user.role !== requiredRole) {
    return (
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t('errors.common.permissionDenied')}
      />
    );
  }
  return children(user);
}

/** An `AccountGate` whose children are a whole screen. `title` heads the signed-out and refused states. */
export function ScreenGate({
  title,
  ...gateProps
}: AccountGateProps & { title: string }) {
  const { user } = useSession();
  const { requiredRole, children } = gateProps;
  if (user && (!requiredRole || user.role === requiredRole)) {
    return children(user);
  }
  return (
    <Screen title={title}>
      <AccountGate {...gateProps} />
    </Screen>
  );
}
