import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useIsNarrow } from '../../components/useIsNarrow';
import { spacing } from '../../config/theme';
import { getBookableDateRange, listDates } from '../../domain/bookings/period';
import {
  getDateParts,
  getWeekday,
  type IsoDate,
} from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';

const CHIP_COUNT = 3;
const NARROW_CHIP_COUNT = 2;

interface DateChipsProps {
  value: IsoDate;
  onChange(date: IsoDate): void;
}

/** Today and the next days as chips. A later date from the calendar replaces the last chip. */
export function DateChips({ value, onChange }: DateChipsProps) {
  const { t, formatRelativeDate, formatDayMonth, formatWeekday, formatDigits } =
    useFormatter();
  const { datePicker } = usePlatformAdapters();
  const now = useNow();
  const dateRange = getBookableDateRange(now);
  const nearDates = listDates(
    dateRange.minDate,
    useIsNarrow() ? NARROW_CHIP_COUNT : CHIP_COUNT,
  );
  const chipDates = nearDates.includes(value)
    ? nearDates
    : [...nearDates.slice(0, -1), value];

  function formatChipLabel(date: IsoDate): string {
    if (!nearDates.includes(date)) {
      return formatDayMonth(date);
    }
    const isAfterTomorrow = nearDates.indexOf(date) > 1;
    return isAfterTomorrow
      ? `${formatWeekday(getWeekday(date), 'short')} ${formatDigits(getDateParts(date).day)}`
      : formatRelativeDate(date, now);
  }

  async function pickDate() {
    const date = await datePicker.pickDate({ value, ...dateRange });
    if (date) {
      onChange(date);
    }
  }

  return (
    <Row wrap gap="xs" style={styles.row}>
      {chipDates.map(date => (
        <Chip
          key={date}
          label={formatChipLabel(date)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <IconButton
        icon="calendar-outline"
        appearance="neutral"
        label={t('schedules.pickDate')}
        onPress={pickDate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginVertical: -spacing.xs },
});
