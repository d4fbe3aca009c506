import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import type { ControlledFieldProps } from './Field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill>
        <AppText variant="label">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="textCaption">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {value && <Icon name="checkmark" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
