import { FactGrid } from '../../components/FactGrid';
import { TextSection } from '../../components/TextSection';
import type { WeekInterval } from '../../domain/hours/weeklyHours';
import { useFormatter } from '../../i18n/useFormatter';
import { getHoursFacts } from './listingFacts';

/** Renders nothing when the hours are unknown. */
export function HoursSection({ intervals }: { intervals: WeekInterval[] }) {
  const formatter = useFormatter();
  return (
    <TextSection title={formatter.t('listing.hours')}>
      {intervals.length > 0 && (
        <FactGrid facts={getHoursFacts(intervals, formatter)} />
      )}
    </TextSection>
  );
}
