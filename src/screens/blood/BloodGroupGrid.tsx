import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Field, type ControlledFieldProps } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes } from '../../config/theme';
import { BLOOD_GROUPS, type BloodGroup } from '../../domain/blood/bloodGroups';

interface BloodGroupGridProps {
  label: string;
  value: BloodGroup | undefined;
  onChange(bloodGroup: BloodGroup): void;
}

export function BloodGroupGrid({
  label,
  value,
  onChange,
}: BloodGroupGridProps) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {BLOOD_GROUPS.map(bloodGroup => {
        const isSelected = bloodGroup === value;
        return (
          <Touchable
            key={bloodGroup}
            role="radio"
            aria-label={bloodGroup}
            aria-checked={isSelected}
            onPress={() => onChange(bloodGroup)}
            style={[styles.cell, isSelected && styles.selected]}
          >
            <AppText
              variant="heading"
              color={isSelected ? 'textInverse' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {bloodGroup}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function BloodGroupField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: ControlledFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <BloodGroupGrid
        label={label}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.danger, backgroundColor: colors.danger },
});
