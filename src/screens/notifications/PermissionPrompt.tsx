import { useEffect, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { PermissionStatus } from '../../platform/types';

/** Explains that the phone blocks alerts, and offers the remedy. Renders nothing with permission. */
export function PermissionPrompt() {
  const { t } = useFormatter();
  const { notifications } = usePlatformAdapters();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    if (isForeground) {
      void notifications.checkPermission().then(checkedStatus =>
        // Android reports `blocked` only from a request, and `denied` from a later check.
        setStatus(previousStatus =>
          previousStatus === 'blocked' && checkedStatus === 'denied'
            ? previousStatus
            : checkedStatus,
        ),
      );
    }
  }, [notifications, isForeground]);

  async function requestPermission() {
    setStatus(await notifications.requestPermission());
  }

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('notifications.permission.denied')}
      action={
        status === 'blocked'
          ? {
              label: t('common.openSettings'),
              onPress: notifications.openSettings,
            }
          : {
              label: t('notifications.permission.allow'),
              onPress: requestPermission,
            }
      }
    />
  );
}
