import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../../domain/callables/AppError';
import type { CallableContract } from '../../../domain/callables/contract';
import {
  approveListingContract,
  dismissReportsContract,
  getListingReviewContract,
  listModerationHistoryContract,
  pauseListingContract,
  rejectListingContract,
  restoreListingContract,
  type ReviewedState,
} from '../../../domain/moderation/contracts';
import type { ListingDecision } from '../../../domain/moderation/decisions';
import { useDialogs } from '../../../hooks/useDialogs';
import { LISTING_QUERY_KEY } from '../../../hooks/useListing';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import { invokeCallable } from '../../../services/callables';

const CONTRACTS: Record<ListingDecision, CallableContract> = {
  approveListing: approveListingContract,
  rejectListing: rejectListingContract,
  pauseListing: pauseListingContract,
  restoreListing: restoreListingContract,
  dismissReports: dismissReportsContract,
};

interface DecisionRequest extends ReviewedState {
  decision: ListingDecision;
  reason?: string;
}

export function useListingDecision() {
  const { t } = useFormatter();
  const { clients, queryClient } = useRuntime();
  const { showToast } = useDialogs();
  return useMutation({
    mutationFn: ({ decision, ...payload }: DecisionRequest) =>
      invokeCallable(clients, CONTRACTS[decision], payload),
    onSuccess: (_result, { decision }) =>
      showToast(t(`moderation.decisions.${decision}.done`)),
    onSettled(_result, error, { listingId }) {
      const outdatedKeys = [
        [LISTING_QUERY_KEY, listingId],
        [listModerationHistoryContract.name],
      ];
      // After a lost response, a reload would replace the button that retries the decision.
      if (!hasErrorCode(error, 'common.network')) {
        outdatedKeys.push([getListingReviewContract.name]);
      }
      outdatedKeys.forEach(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      );
    },
  });
}
