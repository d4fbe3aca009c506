import { getBloodRequestStatus } from '../../domain/blood/bloodRequest';
import {
  listBloodRequestsContract,
  type BloodRequestSummary,
} from '../../domain/blood/contracts';
import { useNow } from '../../hooks/useNow';
import {
  usePagedCallable,
  type PagedState,
} from '../../hooks/usePagedCallable';

/** Omits a loaded request from the moment that its `neededBy` passes. */
export function useOpenRequests(): PagedState<BloodRequestSummary> {
  const now = useNow();
  const requests = usePagedCallable(listBloodRequestsContract, {
    scope: 'open',
  });
  return {
    ...requests,
    data: requests.data?.filter(
      request => getBloodRequestStatus(request, now) === 'open',
    ),
  };
}
