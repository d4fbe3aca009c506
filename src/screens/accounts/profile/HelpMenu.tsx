import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function HelpMenu() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <MenuGroup title={t('accounts.menu.help')}>
      <MenuRow
        icon="headset"
        tone="violet"
        label={t('accounts.contactSupport')}
        onPress={() => navigation.navigate('Support')}
      />
      <MenuRow
        icon="document-text"
        tone="neutral"
        label={t('accounts.legal.Terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <MenuRow
        icon="lock-closed"
        tone="neutral"
        label={t('accounts.legal.Privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </MenuGroup>
  );
}
