import type { Coordinates } from '../domain/geo/coordinates';
import { useFormatter } from '../i18n/useFormatter';
import { usePlatformAdapters } from '../platform/PlatformContext';
import { useDialogs } from './useDialogs';
import { useRuntime } from './useRuntime';

/** Returns the actions that leave the app. Each tells the user when no app handles it. */
export function useExternalActions() {
  const { t } = useFormatter();
  const { dialer, externalApps } = usePlatformAdapters();
  const { dialogs } = useRuntime();
  const { showToast } = useDialogs();

  function reportIfUnhandled(isHandled: boolean) {
    if (!isHandled) {
      showToast(t('common.noAppFound'), { isError: true });
    }
  }

  return {
    async callPhone(phone: string) {
      if (!(await dialer.openDialer(phone))) {
        dialogs.setState({ undialledPhone: phone });
      }
    },
    openDirections: (destination: Coordinates | string) =>
      externalApps.openDirections(destination).then(reportIfUnhandled),
    openUrl: (url: string) => externalApps.openUrl(url).then(reportIfUnhandled),
    shareText: (text: string) =>
      externalApps.shareText(text).then(reportIfUnhandled),
  };
}
