import { Screen } from '../../components/Screen';
import { MODERATORS_PROVIDER_ID } from '../../domain/bookings/booking';
import { useFormatter } from '../../i18n/useFormatter';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { ProviderBookings } from './ProviderBookings';

export function TicketQueueScreen() {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('bookings.inbox.ticketQueue')}
      banner={<OfflineBanner reason={t('bookings.offline')} />}
    >
      <AccountGate requiredRole="moderator">
        {user => (
          <ProviderBookings user={user} providerId={MODERATORS_PROVIDER_ID} />
        )}
      </AccountGate>
    </Screen>
  );
}
