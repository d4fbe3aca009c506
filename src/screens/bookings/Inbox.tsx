import { Chip } from '../../components/Chip';
import type { User } from '../../domain/accounts/user';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ProviderBookings } from './ProviderBookings';

export function Inbox({ user }: { user: User }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ProviderBookings
      user={user}
      providerId={user.id}
      extraChip={
        <Chip
          type="action"
          icon="mdi:calendar-remove-outline"
          label={t('bookings.closedDates.title')}
          onPress={() => navigation.navigate('ClosedDates')}
        />
      }
      emptyAction={{
        label: t('bookings.inbox.openListings'),
        onPress: () => navigation.navigate('MyListings'),
      }}
    />
  );
}
