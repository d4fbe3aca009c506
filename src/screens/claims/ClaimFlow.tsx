import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import {
  claimListingContract,
  requestClaimCodeContract,
} from '../../domain/claims/contracts';
import type { Listing } from '../../domain/listings/listing';
import { useCallableMutation } from '../../hooks/useCallable';
import { LISTING_QUERY_KEY } from '../../hooks/useListing';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { invokeCallable } from '../../services/callables';
import { CodeForm } from '../accounts/code/CodeForm';
import { useSupportAction } from '../common/useSupportAction';
import { ClaimOverview } from './ClaimOverview';

export function ClaimFlow({ listing }: { listing: Listing }) {
  const { t } = useFormatter();
  const supportAction = useSupportAction();
  const { clients, queryClient } = useRuntime();
  const { uid } = useSession();
  const requireAccount = useRequireAccount();
  const listingId = listing.id;
  const codeRequest = useCallableMutation(requestClaimCodeContract);
  const claim = useCallableMutation(claimListingContract, {
    onSuccess() {
      const queryKey = [LISTING_QUERY_KEY, listingId];
      queryClient.setQueryData(queryKey, { ...listing, ownerId: uid });
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  async function requestCode() {
    if (await requireAccount()) {
      codeRequest.mutate({ listingId });
    }
  }

  if (codeRequest.isSuccess) {
    return (
      <CodeForm
        phone={listing.phone}
        delivery={codeRequest.data}
        resendCode={() =>
          invokeCallable(clients, requestClaimCodeContract, { listingId })
        }
        submitCode={submission =>
          claim.mutateAsync({ ...submission, listingId })
        }
      />
    );
  }
  return (
    <ScrollContent>
      <ClaimOverview listing={listing} />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('accounts.phone.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <Notice message={t('claims.wrongPhone')} action={supportAction} />
    </ScrollContent>
  );
}
