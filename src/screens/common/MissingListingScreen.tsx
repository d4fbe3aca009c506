import { AsyncContent, type AsyncState } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from './OfflineBanner';
import { useBrowseAction } from './useBrowseAction';

/** Replaces a screen whose listing is loading, failed to load or is unavailable. */
export function MissingListingScreen({
  state,
}: {
  state: AsyncState<unknown>;
}) {
  const { t } = useFormatter();
  const browseAction = useBrowseAction();
  return (
    <Screen title={t('common.appName')} banner={<OfflineBanner />}>
      <AsyncContent state={state}>
        {() => (
          <EmptyState
            icon="eye-off"
            title={t('listing.unavailable')}
            message={t('listing.unavailableHint')}
            action={browseAction}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
