import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../domain/time/dhakaTime';
import { usePlatformAdapters } from '../../../platform/PlatformContext';

/** Counts down by the clock, so that time spent in the SMS app counts too. */
export function useCountdown(initialDurationMs: number) {
  const { clock } = usePlatformAdapters();
  const [now, setNow] = useState(() => clock.now());
  const [endAt, setEndAt] = useState(now + initialDurationMs);
  const remainingSeconds = Math.max(0, Math.ceil((endAt - now) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown(durationMs: number) {
    const startAt = clock.now();
    setNow(startAt);
    setEndAt(startAt + durationMs);
  }

  return { remainingSeconds, restartCountdown };
}
