import { z } from 'zod';
import type { CallableContract } from '../../../domain/callables/contract';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRequireAccount } from '../../../hooks/useRequireAccount';
import {
  useStoredValue,
  type StoredValue,
} from '../../../hooks/useStoredValue';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePlatformAdapters } from '../../../platform/PlatformContext';

const HAS_REQUESTED_PERMISSION: StoredValue<boolean> = {
  scope: 'device',
  key: 'hasRequestedBookingNotifications',
  schema: z.boolean(),
};

function useNotificationPermissionPrompt() {
  const { notifications, crashReporter } = usePlatformAdapters();
  const [hasRequested, setHasRequested] = useStoredValue(
    HAS_REQUESTED_PERMISSION,
  );
  return function requestPermissionOnce() {
    if (!hasRequested) {
      setHasRequested(true);
      notifications
        .requestPermission()
        .catch(error => crashReporter.recordError(error));
    }
  };
}

/** Signs a guest in, sends the request and opens My Bookings. */
export function useRequestSubmission<Request extends z.ZodType>(
  contract: CallableContract<Request>,
  hasUnsavedInput: boolean,
  onError?: (error: Error) => void,
) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { allowExit } = useDiscardGuard(hasUnsavedInput);
  const requireAccount = useRequireAccount();
  const requestPermissionOnce = useNotificationPermissionPrompt();
  const { mutate, reset, isPending, error } = useCallableMutation(contract, {
    onError,
    onSuccess: () => showToast(t('bookings.request.sent')),
  });

  function openMyBookings() {
    allowExit();
    navigation.popTo('Tabs', {
      screen: 'Activity',
      params: { tab: 'bookings' },
    });
    requestPermissionOnce();
  }

  async function sendRequest(payload: z.input<Request>) {
    if (await requireAccount({ needsPhone: true })) {
      // A callback passed to `mutate` does not run once the user has left the form.
      mutate(payload, { onSuccess: openMyBookings });
    }
  }

  function clearError() {
    if (error) {
      reset();
    }
  }

  return { sendRequest, clearError, isPending, error };
}
