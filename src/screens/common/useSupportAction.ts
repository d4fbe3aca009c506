import type { Action } from '../../components/Button';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the action that opens the Support screen. */
export function useSupportAction(): Action {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return {
    label: t('accounts.contactSupport'),
    onPress: () => navigation.navigate('Support'),
  };
}
