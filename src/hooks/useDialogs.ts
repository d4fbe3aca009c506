import { useFormatter } from '../i18n/useFormatter';
import type { Confirmation } from '../stores/dialogStore';
import { useRuntime } from './useRuntime';

export function useDialogs() {
  const { dialogs } = useRuntime();
  const { formatError } = useFormatter();

  function showToast(message: string, { isError = false } = {}): void {
    dialogs.setState({ toast: { message, isError } });
  }

  function showError(error: unknown): void {
    showToast(formatError(error), { isError: true });
  }

  /** Resolves the user's answer. Close any open `Sheet` first. */
  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    return new Promise(resolve =>
      dialogs.setState({ confirmation: { ...confirmation, resolve } }),
    );
  }

  return { showToast, showError, requestConfirmation };
}
