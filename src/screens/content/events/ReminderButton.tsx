import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Event } from '../../../domain/events/event';
import { getReminderTime } from '../../../domain/events/timing';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { getReminderId, scheduleReminder } from './reminders';

export function ReminderButton({ event }: { event: Event }) {
  const formatter = useFormatter();
  const { t, formatDateTime } = formatter;
  const adapters = usePlatformAdapters();
  const { notifications, clock } = adapters;
  const { showToast, showError } = useDialogs();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const scheduledIds = useQuery({
    queryKey: ['scheduledNotificationIds'],
    queryFn: () => notifications.getScheduledIds(),
  });
  const isScheduled = scheduledIds.data?.includes(getReminderId(event));

  async function addReminder() {
    const isGranted = (await notifications.requestPermission()) === 'granted';
    setIsPermissionDenied(!isGranted);
    if (isGranted) {
      await scheduleReminder(event, adapters, formatter);
      const now = clock.now();
      showToast(
        t('content.events.reminderSet', {
          time: formatDateTime(getReminderTime(event, now), now),
        }),
      );
    }
  }

  async function cancelReminder() {
    await notifications.cancelNotification(getReminderId(event));
    showToast(t('content.events.reminderCancelled'));
  }

  const toggle = useMutation({
    mutationFn: isScheduled ? cancelReminder : addReminder,
    onSuccess: () => scheduledIds.refetch(),
    onError: showError,
  });

  return (
    <>
      {isPermissionDenied && (
        <Notice
          icon="notifications-off-outline"
          message={t('content.events.notificationsOff')}
          action={{
            label: t('common.openSettings'),
            onPress: () => notifications.openSettings(),
          }}
        />
      )}
      <Button
        icon={isScheduled ? 'notifications-off-outline' : 'notifications'}
        label={t(
          isScheduled
            ? 'content.events.cancelReminder'
            : 'content.events.remind',
        )}
        variant={isScheduled ? 'secondary' : 'primary'}
        isLoading={toggle.isPending}
        onPress={toggle.mutate}
      />
    </>
  );
}
