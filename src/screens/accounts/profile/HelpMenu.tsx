import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSupportAction } from '../../common/useSupportAction';

export function HelpMenu() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const supportAction = useSupportAction();
  return (
    <MenuGroup title={t('accounts.menu.help')}>
      <MenuRow {...supportAction} icon="headset" tone="violet" />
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
