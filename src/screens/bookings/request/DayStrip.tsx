import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../config/theme';
import type { SlotDay } from '../../../domain/bookings/availability';
import {
  getBookableDateRange,
  listDates,
} from '../../../domain/bookings/period';
import {
  addDays,
  getDateParts,
  getDhakaDate,
  getWeekday,
  type IsoDate,
} from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { ChoiceTile } from './ChoiceTile';

const STRIP_DAY_COUNT = 14;
/** Few enough that the anchor date is visible without scrolling. */
const LEADING_DAY_COUNT = 3;

type StripDay = Pick<SlotDay, 'date' | 'state'>;

/** Returns the dates of a strip around an anchor date, none of them before today. */
export function useStripDates(initialDate: IsoDate) {
  const [anchorDate, setAnchorDate] = useState(initialDate);
  const today = getDhakaDate(useNow());
  const leadingDate = addDays(anchorDate, -LEADING_DAY_COUNT);
  const firstDate = leadingDate > today ? leadingDate : today;
  return {
    firstDate,
    dates: listDates(firstDate, STRIP_DAY_COUNT),
    setAnchorDate,
  };
}

interface DayTileProps extends StripDay {
  isSelected: boolean;
  onPress(): void;
}

function DayTile({ date, state, isSelected, onPress }: DayTileProps) {
  const { t, formatDayMonth, formatDigits, formatWeekday } = useFormatter();
  const dayName =
    date === getDhakaDate(useNow())
      ? t('formats.today')
      : formatWeekday(getWeekday(date), 'short');
  const caption =
    state === 'full' || state === 'closed'
      ? t(`bookings.request.dayStates.${state}`)
      : dayName;
  const isOpen = state === 'open';
  const color = isOpen || isSelected ? 'text' : 'textCaption';
  return (
    <ChoiceTile
      accessibilityLabel={`${caption} ${formatDayMonth(date, 'long')}`}
      isSelected={isSelected}
      isDisabled={!isOpen}
      onPress={onPress}
      style={styles.day}
    >
      <AppText variant="caption" color={color} align="center">
        {caption}
        {'\n'}
        <AppText variant="heading" color={color}>
          {formatDigits(getDateParts(date).day)}
        </AppText>
      </AppText>
    </ChoiceTile>
  );
}

interface DayStripProps {
  days: StripDay[];
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
  /** Receives a date from the system picker, which may be outside `days`. */
  onAnchorChange(date: IsoDate): void;
}

export function DayStrip({
  days,
  selectedDate,
  onSelect,
  onAnchorChange,
}: DayStripProps) {
  const { t, formatMonth } = useFormatter();
  const { datePicker, clock } = usePlatformAdapters();

  async function pickDate() {
    const date = await datePicker.pickDate({
      value: selectedDate,
      ...getBookableDateRange(clock.now()),
    });
    if (date) {
      onAnchorChange(date);
      onSelect(date);
    }
  }

  return (
    <Column style={styles.strip}>
      <SectionHeader
        title={formatMonth(getDateParts(selectedDate).month)}
        action={{ label: t('bookings.request.otherDate'), onPress: pickDate }}
      />
      {/* The key resets the scroll position when the dates change. */}
      <ChipRow key={days[0]?.date} isInsideGutters>
        {days.map(({ date, state }) => (
          <DayTile
            key={date}
            date={date}
            state={state}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -spacing.sm },
  day: {
    minWidth: 58,
    minHeight: 68,
    marginVertical: spacing.xs,
    padding: spacing.sm,
  },
});
