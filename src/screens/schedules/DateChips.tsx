import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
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

const NEAR_DATE_COUNT = 3;

interface DateChipsProps {
  value: IsoDate;
  onChange(date: IsoDate): void;
}

/** Today and the next days as chips, and a calendar for any other date. */
export function DateChips({ value, onChange }: DateChipsProps) {
  const { t, formatRelativeDate, formatWeekday, formatDigits } = useFormatter();
  const { datePicker } = usePlatformAdapters();
  const now = useNow();
  const dateRange = getBookableDateRange(now);
  const nearDates = listDates(dateRange.minDate, NEAR_DATE_COUNT);
  const isLaterDate = !nearDates.includes(value);

  function formatChipLabel(date: IsoDate): string {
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
      {nearDates.map(date => (
        <Chip
          key={date}
          label={formatChipLabel(date)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      {isLaterDate ? (
        <Chip
          type="action"
          icon="calendar-outline"
          label={formatRelativeDate(value, now)}
          isSelected
          onPress={pickDate}
        />
      ) : (
        <IconButton
          icon="calendar-outline"
          appearance="neutral"
          label={t('schedules.pickDate')}
          onPress={pickDate}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginVertical: -spacing.xs },
});
