import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  subscribeToHeldListings,
  subscribeToPendingListings,
} from '../../../services/moderation';
import { useIsModerator } from '../../editors/ModeratorGate';
import { ListingReviewCard } from '../ListingReviewCard';
import { ModeratorScreen } from '../ModeratorScreen';
import { QueueList } from './QueueList';

const SUBSCRIPTIONS = {
  pending: subscribeToPendingListings,
  paused: subscribeToHeldListings,
};

function ListingQueueScreen({
  status,
}: {
  status: keyof typeof SUBSCRIPTIONS;
}) {
  const { t } = useFormatter();
  const listings = usePagedSubscription(
    SUBSCRIPTIONS[status],
    useIsModerator() ? {} : null,
  );
  return (
    <ModeratorScreen title={t(`moderation.${status}.title`)}>
      <QueueList
        state={listings}
        renderItem={listing => <ListingReviewCard listing={listing} />}
        empty={t(`moderation.${status}.empty`, { returnObjects: true })}
      />
    </ModeratorScreen>
  );
}

export function PendingListingsScreen() {
  return <ListingQueueScreen status="pending" />;
}

export function PausedListingsScreen() {
  return <ListingQueueScreen status="paused" />;
}
