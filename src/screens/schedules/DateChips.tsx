import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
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

const CHIP_COUNT = 4;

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
  const nearDates = listDates(dateRange.minDate, CHIP_COUNT);
  // A later date goes first, where it is visible without scrolling.
  const dates = nearDates.includes(value) ? nearDates : [value, ...nearDates];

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
    <Row gap="xs" style={styles.row}>
      <Column fill>
        <ChipRow>
          {dates.map(date => (
            <Chip
              key={date}
              label={formatChipLabel(date)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ))}
        </ChipRow>
      </Column>
      <IconButton
        icon="calendar-outline"
        label={t('schedules.pickDate')}
        appearance="amber"
        onPress={pickDate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.lg, marginVertical: -spacing.xs },
});
