import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

function useLastUpdatedText(cachedAt: number | null | undefined): string {
  const { t, formatDateTime } = useFormatter();
  const now = useNow();
  return cachedAt
    ? t('common.lastUpdated', { time: formatDateTime(cachedAt, now) })
    : '';
}

interface OfflineBannerProps {
  /** For a screen that shows cached data. */
  cachedAt?: number | null;
  /** For a screen whose action is disabled offline. */
  reason?: string;
}

/** Renders nothing while online. */
export function OfflineBanner({ cachedAt, reason }: OfflineBannerProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const lastUpdatedText = useLastUpdatedText(cachedAt);
  if (isOnline) {
    return null;
  }
  const message = [t('common.offline'), reason, lastUpdatedText]
    .filter(Boolean)
    .join(' ');
  return <Banner icon="cloud-offline-outline" message={message} />;
}

/** Ends a cached list while online. Offline, the banner shows the same time. */
export function LastUpdated({ cachedAt }: { cachedAt: number | null }) {
  const isOnline = useIsOnline();
  const text = useLastUpdatedText(cachedAt);
  if (!isOnline || !text) {
    return null;
  }
  return (
    <AppText variant="caption" color="textCaption" align="center">
      {text}
    </AppText>
  );
}
