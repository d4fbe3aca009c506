import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineIcon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Divider } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../config/theme';
import type { TransportMode } from '../../domain/schedules/schedule';
import type { StopPair } from '../../domain/schedules/timetable';
import {
  replaceStop,
  reverseStopPair,
} from '../../domain/schedules/tripSearch';
import { useFormatter } from '../../i18n/useFormatter';
import { useStopNameFormatter, useStopOptions } from './useStops';

const FIELD_ICONS = {
  originStopId: { name: 'ellipse-outline', color: colors.success },
  destinationStopId: { name: 'location', color: colors.danger },
} as const;

interface StopPairPickerProps {
  mode: TransportMode;
  value: StopPair;
  onChange(stopPair: StopPair): void;
}

function StopPicker({
  mode,
  field,
  value,
  onChange,
}: StopPairPickerProps & { field: keyof StopPair }) {
  const { t } = useFormatter();
  const options = useStopOptions(mode);
  const formatStopName = useStopNameFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`schedules.stopPair.${field}`);
  const stopName = formatStopName(value[field]);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.picker}>
        <InlineIcon {...FIELD_ICONS[field]} size={18} />
        <Column fill>
          <AppText variant="caption" color="textCaption">
            {label}
          </AppText>
          <AppText variant="subheading">{stopName}</AppText>
        </Column>
      </Touchable>
      {isOpen && (
        <OptionSheet
          isSearchable
          title={label}
          options={options}
          value={value[field]}
          onSelect={stopId => onChange(replaceStop(value, field, stopId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function StopPairPicker(props: StopPairPickerProps) {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      <Column fill>
        <StopPicker {...props} field="originStopId" />
        <Divider />
        <StopPicker {...props} field="destinationStopId" />
      </Column>
      <IconButton
        icon="swap-vertical"
        label={t('schedules.stopPair.swap')}
        appearance="neutral"
        onPress={() => props.onChange(reverseStopPair(props.value))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
