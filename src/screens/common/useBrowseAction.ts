import type { Action } from '../../components/Button';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the empty-state action that opens the Services tab. */
export function useBrowseAction(): Action {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return {
    label: t('services.browse'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Services' }),
  };
}
