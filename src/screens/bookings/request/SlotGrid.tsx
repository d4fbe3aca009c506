import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconText } from '../../../components/IconText';
import { Column } from '../../../components/Layout';
import { useIsStacked } from '../../../components/useIsNarrow';
import { spacing } from '../../../config/theme';
import type { Slot } from '../../../domain/bookings/availability';
import { getDhakaTime } from '../../../domain/time/dhakaTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { ChoiceTile } from './ChoiceTile';

const DAY_PERIODS = [
  { name: 'night', icon: 'moon-outline', start: '00:00', end: '04:00' },
  {
    name: 'morning',
    icon: 'partly-sunny-outline',
    start: '04:00',
    end: '12:00',
  },
  { name: 'noon', icon: 'sunny-outline', start: '12:00', end: '15:00' },
  { name: 'afternoon', icon: 'sunny-outline', start: '15:00', end: '18:00' },
  {
    name: 'evening',
    icon: 'cloudy-night-outline',
    start: '18:00',
    end: '20:00',
  },
  { name: 'night', icon: 'moon-outline', start: '20:00', end: '24:00' },
] as const;

/** `5:15`. The heading above a slot names the period of the day. */
function toTwelveHourTime(timestamp: number): string {
  const [hour, minute] = getDhakaTime(timestamp).split(':');
  return `${Number(hour) % 12 || 12}:${minute}`;
}

interface SlotTileProps {
  slot: Slot;
  periodName: string;
  isSelected: boolean;
  onPress(): void;
}

function SlotTile({ slot, periodName, isSelected, onPress }: SlotTileProps) {
  const { formatDigits } = useFormatter();
  const isTextLarge = useIsStacked();
  const time = formatDigits(toTwelveHourTime(slot.startAt));
  // The hold on the selected slot may be the user's own, from a request whose response was lost.
  const isDisabled = slot.isTaken && !isSelected;
  return (
    <View style={[styles.cell, isTextLarge && styles.wideCell]}>
      <ChoiceTile
        accessibilityLabel={`${periodName} ${time}`}
        isSelected={isSelected}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.slot}
      >
        <AppText
          variant="label"
          color={isDisabled ? 'textCaption' : 'text'}
          style={isDisabled && styles.takenTime}
        >
          {time}
        </AppText>
      </ChoiceTile>
    </View>
  );
}

interface SlotGridProps {
  slots: Slot[];
  selectedStartAt: number | null;
  onSelect(startAt: number): void;
}

export function SlotGrid({ slots, selectedStartAt, onSelect }: SlotGridProps) {
  const { t } = useFormatter();
  return (
    <Column gap="md">
      {DAY_PERIODS.map(({ name, icon, start, end }) => {
        const periodName = t(`bookings.request.dayPeriods.${name}`);
        const periodSlots = slots.filter(({ startAt }) => {
          const time = getDhakaTime(startAt);
          return time >= start && time < end;
        });
        return (
          periodSlots.length > 0 && (
            <Column key={start} gap="sm">
              <IconText icon={icon} text={periodName} />
              <View style={styles.grid}>
                {periodSlots.map(slot => (
                  <SlotTile
                    key={slot.startAt}
                    slot={slot}
                    periodName={periodName}
                    isSelected={slot.startAt === selectedStartAt}
                    onPress={() => onSelect(slot.startAt)}
                  />
                ))}
              </View>
            </Column>
          )
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', padding: spacing.xs },
  wideCell: { minWidth: '33.3%' },
  slot: { paddingHorizontal: spacing.xs },
  takenTime: { textDecorationLine: 'line-through' },
});
