import { useEffect } from 'react';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { updateReminders } from './reminders';

/** Keeps the scheduled reminders in step with the events. Renders nothing. */
export function EventReminders() {
  const adapters = usePlatformAdapters();
  const formatter = useFormatter();
  const events = useReferenceData('events').data;

  useEffect(() => {
    if (events) {
      updateReminders(events, adapters, formatter).catch(error =>
        adapters.crashReporter.recordError(error),
      );
    }
  }, [events, adapters, formatter]);

  return null;
}
