import { getDonorPhoneContract } from '../../domain/blood/contracts';
import { hasErrorCode } from '../../domain/callables/AppError';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';

/** Fetches a donor's number and dials it. A caller who needs a confirmed phone confirms one and continues. */
export function useDonorCall() {
  const { t, formatError } = useFormatter();
  const { user } = useSession();
  const { callPhone } = useExternalActions();
  const { showError, requestConfirmation } = useDialogs();
  const requireAccount = useRequireAccount();
  const phoneRequest = useCallableMutation(getDonorPhoneContract, {
    onSuccess: ({ phone }) => callPhone(phone),
    onError: (error, { donorId }) => {
      void handleError(error, donorId);
    },
  });

  function callDonor(donorId: string): void {
    phoneRequest.mutate({ donorId });
  }

  async function handleError(error: Error, donorId: string): Promise<void> {
    const needsPhone =
      hasErrorCode(error, 'blood.confirmedCallersOnly') ||
      hasErrorCode(error, 'blood.guestLimit');
    if (!needsPhone || user?.phone) {
      showError(error);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('blood.search.confirmToCall'),
      message: formatError(error),
      confirmLabel: t(user ? 'blood.search.confirmPhone' : 'common.signIn'),
    });
    if (isConfirmed && (await requireAccount({ needsPhone }))) {
      callDonor(donorId);
    }
  }

  return {
    callDonor,
    pendingDonorId: phoneRequest.isPending
      ? phoneRequest.variables.donorId
      : null,
  };
}
