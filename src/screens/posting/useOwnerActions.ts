import { isBookableKind } from '../../domain/listings/permissions';
import {
  deleteListingContract,
  saveListingDraftContract,
} from '../../domain/posting/contracts';
import type { ListingFormValues } from '../../domain/posting/formValues';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';
import { invokeCallable } from '../../services/callables';
import { setListingPaused } from '../../services/posting';
import { useListingAction } from './useListingAction';

/** Returns the button props of each write that an owner can start from a listing's card. */
export function useOwnerActions(listingId: string, values: ListingFormValues) {
  const { t } = useFormatter();
  const { clients } = useRuntime();
  return {
    pause: useListingAction({
      successMessage: t('posting.mine.paused'),
      sendRequest: () => setListingPaused(clients, listingId, true),
    }),
    resume: useListingAction({
      successMessage: t('posting.mine.resumed'),
      sendRequest: () => setListingPaused(clients, listingId, false),
    }),
    withdraw: useListingAction({
      confirmation: {
        title: t('posting.withdrawal.title'),
        message: t('posting.withdrawal.message'),
        confirmLabel: t('posting.withdrawal.confirm'),
      },
      successMessage: t('posting.editor.draftSaved'),
      sendRequest: () =>
        invokeCallable(clients, saveListingDraftContract, {
          listingId,
          requestId: listingId,
          values,
        }),
    }),
    delete: useListingAction({
      confirmation: {
        title: t('posting.deletion.title'),
        message: t(
          isBookableKind(values.kind)
            ? 'posting.deletion.bookableMessage'
            : 'posting.deletion.message',
          {
            title: values.title || t('posting.mine.untitled'),
          },
        ),
        confirmLabel: t('posting.deletion.confirm'),
        isDestructive: true,
      },
      successMessage: t('common.deleted'),
      sendRequest: () =>
        invokeCallable(clients, deleteListingContract, { listingId }),
    }),
  };
}
