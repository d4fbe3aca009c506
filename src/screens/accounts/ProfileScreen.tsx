import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../config/theme';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from '../common/OfflineBanner';
import { AccountMenu } from './profile/AccountMenu';
import { ContentMenu } from './profile/ContentMenu';
import { HelpMenu } from './profile/HelpMenu';
import { ProfileHeader } from './profile/ProfileHeader';
import { SettingsMenu } from './profile/SettingsMenu';
import { StaffMenu } from './profile/StaffMenu';
import { SuspensionNotice } from './profile/SuspensionNotice';

export function ProfileScreen() {
  const { t } = useFormatter();
  const session = useSession();
  const { user } = session;
  return (
    <Screen title={t('tabs.Profile')} banner={<OfflineBanner />}>
      <ScrollContent key={session.uid} isFullBleed>
        <ProfileHeader session={session} />
        <Column gap="lg" style={styles.menus}>
          {user?.accountState === 'suspended' && <SuspensionNotice />}
          {user && user.role !== 'resident' && <StaffMenu role={user.role} />}
          <ContentMenu isSignedIn={user !== null} />
          <SettingsMenu user={user} />
          <HelpMenu />
          {user && <AccountMenu />}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  menus: { padding: spacing.lg },
});
