import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useMarkNotificationsSeen } from '../../hooks/useNotifications';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { subscribeToListingsByOwner } from '../../services/posting';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedCardList } from '../common/PagedCardList';
import { OwnedListingCard } from './OwnedListingCard';

function OwnedListings({ ownerId }: { ownerId: string }) {
  const { t } = useFormatter();
  const listings = usePagedSubscription(subscribeToListingsByOwner, {
    ownerId,
  });
  useMarkNotificationsSeen('listings');
  return (
    <PagedCardList
      state={listings}
      errorTitle={t('posting.loadFailed')}
      renderItem={listing => (
        <OwnedListingCard key={listing.id} listing={listing} />
      )}
      empty={
        <EmptyState
          icon="storefront"
          title={t('posting.mine.empty')}
          message={t('posting.mine.emptyHint')}
        />
      }
    />
  );
}

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('posting.mine.title')}
      banner={<OfflineBanner reason={t('posting.offline')} />}
      footer={
        <Button
          label={t('home.post')}
          icon="add"
          onPress={() => navigation.navigate('ListingEditor')}
        />
      }
    >
      <AccountGate icon="storefront" message={t('posting.mine.signedOut')}>
        {user => <OwnedListings key={user.id} ownerId={user.id} />}
      </AccountGate>
    </Screen>
  );
}
