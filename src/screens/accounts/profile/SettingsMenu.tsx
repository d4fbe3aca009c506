import { useState } from 'react';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { OptionSheet } from '../../../components/OptionSheet';
import type { User } from '../../../domain/accounts/user';
import { LANGUAGES } from '../../../domain/text/language';
import { usePreference } from '../../../hooks/usePreference';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

function LanguageRow() {
  const { t } = useFormatter();
  const [language, setLanguage] = usePreference('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="language"
        tone="sky"
        label={t('accounts.menu.language')}
        value={t(`accounts.languages.${language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('accounts.menu.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`accounts.languages.${value}`),
          }))}
          value={language}
          onSelect={setLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function AccountSettingRows({ user }: { user: User }) {
  const { t, formatPhone } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <>
      <MenuRow
        icon="person"
        tone="blue"
        label={t('accounts.menu.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <MenuRow
        icon="call"
        tone="green"
        label={t('accounts.phone.label')}
        value={
          user.phone ? formatPhone(user.phone) : t('accounts.menu.addPhone')
        }
        onPress={() => navigation.navigate('ConfirmPhone')}
      />
      <MenuRow
        icon="notifications"
        tone="amber"
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <MenuRow
        icon="ban"
        tone="neutral"
        label={t('messages.blockedPeople.title')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </>
  );
}

export function SettingsMenu({ user }: { user: User | null }) {
  const { t } = useFormatter();
  return (
    <MenuGroup title={t('accounts.menu.settings')}>
      {user && <AccountSettingRows user={user} />}
      <LanguageRow />
    </MenuGroup>
  );
}
