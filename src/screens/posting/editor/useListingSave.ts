import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../../../domain/callables/AppError';
import {
  saveListingDraftContract,
  saveUnclaimedListingContract,
  submitListingContract,
} from '../../../domain/posting/contracts';
import { useDialogs } from '../../../hooks/useDialogs';
import { LISTING_QUERY_KEY } from '../../../hooks/useListing';
import { useRequireAccount } from '../../../hooks/useRequireAccount';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import { invokeCallable } from '../../../services/callables';
import type { ListingInput } from './useListingForm';

type SaveMode = 'draft' | 'submit' | 'publish';

/** Sends the form to the server, after sign-in for a guest. `listingId` is null for a new listing. */
export function useListingSave(
  listingId: string | null,
  input: ListingInput,
  onSaved: () => void,
) {
  const { t } = useFormatter();
  const { clients, queryClient } = useRuntime();
  const { showToast } = useDialogs();
  const requireAccount = useRequireAccount();

  /** Resolves the message that confirms the outcome. */
  async function sendListing(mode: SaveMode): Promise<string> {
    const target = { listingId, requestId: input.requestId };
    const values = input.form.getValues();
    if (mode === 'draft') {
      await invokeCallable(clients, saveListingDraftContract, {
        ...target,
        values,
      });
      return t('posting.editor.draftSaved');
    }
    const payload = { ...target, content: input.schema.parse(values) };
    if (mode === 'publish') {
      await invokeCallable(clients, saveUnclaimedListingContract, payload);
      return t('common.saved');
    }
    const { isPending } = await invokeCallable(
      clients,
      submitListingContract,
      payload,
    );
    return t(
      isPending ? 'posting.editor.submitted' : 'posting.editor.unchanged',
    );
  }

  const mutation = useMutation({
    mutationFn: sendListing,
    onSuccess(message) {
      input.clearUnsentInput();
      showToast(message);
    },
    onError(error) {
      if (hasErrorCode(error, 'common.alreadySubmitted')) {
        input.renewRequestId();
      }
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [LISTING_QUERY_KEY] });
    },
  });

  async function saveListing(mode: SaveMode) {
    Keyboard.dismiss();
    if (await requireAccount()) {
      mutation.mutate(mode, { onSuccess: onSaved });
    }
  }

  return {
    saveListing,
    retrySave: () => mutation.variables && saveListing(mutation.variables),
    pendingMode: mutation.isPending ? mutation.variables : null,
    error: mutation.error,
  };
}

export type ListingSave = ReturnType<typeof useListingSave>;
