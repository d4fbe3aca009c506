import {
  AsyncContent,
  type AsyncState,
} from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useFormatter } from '../../../i18n/useFormatter';
import { OfflineBanner } from '../../common/OfflineBanner';
import { useBrowseAction } from '../../common/useBrowseAction';

interface RequestFallbackProps {
  title: string;
  /** The listing or departure. Once it has loaded, it is one that takes no requests. */
  state: AsyncState<unknown>;
  /** The number to call instead. */
  phone?: string | null;
}

/** Replaces the form while its listing or departure loads, or when it cannot be booked. */
export function RequestFallback({ title, state, phone }: RequestFallbackProps) {
  const { t } = useFormatter();
  const { callPhone } = useExternalActions();
  const browseAction = useBrowseAction();
  return (
    <Screen
      title={title}
      banner={<OfflineBanner reason={t('bookings.request.offline')} />}
    >
      <AsyncContent state={state}>
        {() => (
          <EmptyState
            icon="calendar"
            tone="neutral"
            title={t('bookings.request.unavailable')}
            message={phone ? t('bookings.request.callInstead') : undefined}
            action={
              phone
                ? {
                    label: t('listing.callNow'),
                    onPress: () => callPhone(phone),
                  }
                : browseAction
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
