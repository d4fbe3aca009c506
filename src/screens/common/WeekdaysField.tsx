import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field, type ControlledFieldProps } from '../../components/form/Field';
import { Divider } from '../../components/Layout';
import { WEEKDAYS } from '../../domain/time/dhakaTime';
import { useFormatter } from '../../i18n/useFormatter';

const FRIDAY = 5;

export const WEEKDAY_PRESETS = [
  { name: 'everyDay', days: WEEKDAYS },
  { name: 'exceptFriday', days: WEEKDAYS.filter(day => day !== FRIDAY) },
  { name: 'onlyFriday', days: [FRIDAY] },
] as const;

/** Holds weekday numbers, with 0 for Sunday. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values, Output>) {
  const { t, formatWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const selectedDays: number[] = field.value ?? [];
  const isSelected = (day: number) => selectedDays.includes(day);

  function toggleDay(toggledDay: number) {
    field.onChange(
      WEEKDAYS.filter(day =>
        day === toggledDay ? !isSelected(day) : isSelected(day),
      ),
    );
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup>
        {WEEKDAY_PRESETS.map(preset => (
          <Chip
            key={preset.name}
            label={t(`posting.weekdays.${preset.name}`)}
            isSelected={
              preset.days.length === selectedDays.length &&
              preset.days.every(isSelected)
            }
            onPress={() => field.onChange([...preset.days])}
          />
        ))}
      </ChipGroup>
      <Divider />
      <ChipGroup>
        {WEEKDAYS.map(day => (
          <Chip
            key={day}
            type="toggle"
            label={formatWeekday(day, 'short')}
            icon={isSelected(day) ? 'checkmark' : 'add'}
            isSelected={isSelected(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
