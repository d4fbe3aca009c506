import { AsyncContent } from '../../../components/AsyncContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { getListingReviewContract } from '../../../domain/moderation/contracts';
import { getAvailableDecisions } from '../../../domain/moderation/decisions';
import { useCallableQuery } from '../../../hooks/useCallable';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { useIsModerator } from '../../editors/ModeratorGate';
import { ModeratorScreen } from '../ModeratorScreen';
import { DecisionButtons } from './DecisionButtons';
import { ReviewContent } from './ReviewContent';

/** Reads once instead of listening, so that the listing cannot change unnoticed during the review. */
export function ListingReviewScreen({
  route,
  navigation,
}: ScreenProps<'ListingReview'>) {
  const { listingId } = route.params;
  const { t } = useFormatter();
  const reviewQuery = useCallableQuery(
    getListingReviewContract,
    useIsModerator() ? { listingId } : null,
    { staleTime: Infinity, gcTime: 0 },
  );
  const { listing = null, reports = [] } = reviewQuery.data ?? {};
  const reportIds = reports
    .filter(({ status }) => status === 'open')
    .map(({ id }) => id);
  const canDecide =
    getAvailableDecisions(listing, reportIds.length > 0).length > 0;

  return (
    <ModeratorScreen
      title={t('moderation.review.title')}
      background="card"
      footer={
        canDecide && (
          <DecisionButtons
            listingId={listingId}
            listing={listing}
            reportIds={reportIds}
            onDecided={navigation.goBack}
          />
        )
      }
    >
      <AsyncContent state={reviewQuery}>
        {review => (
          <ScrollContent onRefresh={reviewQuery.refetch}>
            <ReviewContent {...review} />
          </ScrollContent>
        )}
      </AsyncContent>
    </ModeratorScreen>
  );
}
