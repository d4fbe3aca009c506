import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { SkeletonCard } from '../../../components/SkeletonList';
import { colors, radii, spacing } from '../../../config/theme';
import type { User } from '../../../domain/accounts/user';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getSignedInEmail } from '../../../services/accounts';
import type { Session } from '../../../stores/sessionStore';
import { AuthHeading } from '../AuthLayout';

function UserSummary({ user }: { user: User }) {
  const { t, formatArea, formatPhone } = useFormatter();
  const email = getSignedInEmail(useRuntime().clients);
  const contactLines = [user.phone && formatPhone(user.phone), email].filter(
    Boolean,
  );
  return (
    <>
      <Column style={styles.avatarRing}>
        <Avatar name={user.name} size={76} />
      </Column>
      <Column>
        <AppText variant="title" align="center">
          {user.name}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {contactLines.join('\n')}
        </AppText>
      </Column>
      <Row wrap justify="center">
        {!!user.phone && (
          <Badge label={t('accounts.profile.phoneVerified')} tone="green" />
        )}
        <Badge label={formatArea(user.area)} tone="blue" />
        {user.role !== 'resident' && (
          <Badge label={t(`accounts.roles.${user.role}`)} tone="violet" />
        )}
      </Row>
    </>
  );
}

function SignInPrompt({ status }: { status: 'guest' | 'unregistered' }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <>
      <AuthHeading
        title={t(`accounts.profile.${status}.title`)}
        message={t(`accounts.profile.${status}.message`)}
      />
      <Button
        label={t(`accounts.profile.${status}.action`)}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

function HeaderContent({ session }: { session: Session }) {
  switch (session.status) {
    case 'loading':
      return <SkeletonCard />;
    case 'signedIn':
      return <UserSummary user={session.user} />;
    default:
      return <SignInPrompt status={session.status} />;
  }
}

export function ProfileHeader({ session }: { session: Session }) {
  return (
    <Column gap="md" style={styles.header}>
      <HeaderContent session={session} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  avatarRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
});
