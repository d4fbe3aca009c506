import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatter } from '../../../i18n/useFormatter';
import { OfflineBanner } from '../../common/OfflineBanner';

export function ConnectionBanner({
  hasListenerError,
}: {
  hasListenerError: boolean;
}) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  return isOnline && hasListenerError ? (
    <Banner icon="sync-outline" message={t('messages.reconnecting')} />
  ) : (
    <OfflineBanner reason={t('messages.offline')} />
  );
}
