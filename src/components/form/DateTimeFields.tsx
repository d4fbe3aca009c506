import { useController, type FieldValues } from 'react-hook-form';
import { getDhakaDate, type IsoDate } from '../../domain/time/dhakaTime';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Field, type ControlledFieldProps } from './Field';
import { PickerButton } from './PickerButton';

const DEFAULT_TIME = '09:00';

interface SystemPickerFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  icon: IconName;
  formatValue(value: string): string;
  pickValue(currentValue: string | null): Promise<string | null>;
}

function SystemPickerField<Values extends FieldValues, Output>({
  control,
  name,
  icon,
  formatValue,
  pickValue,
  ...fieldProps
}: SystemPickerFieldProps<Values, Output>) {
  const { t } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value || null;

  async function openPicker() {
    const pickedValue = await pickValue(value);
    if (pickedValue) {
      field.onChange(pickedValue);
    }
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Row gap="xs">
        <Column fill>
          <PickerButton
            label={fieldProps.label}
            valueText={value && formatValue(value)}
            icon={icon}
            isInvalid={fieldState.invalid}
            onPress={openPicker}
          />
        </Column>
        {fieldProps.isOptional && value !== null && (
          <IconButton
            icon="close-circle-outline"
            label={`${t('common.clear')}: ${fieldProps.label}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** Where the picker opens while the field is empty. */
  initialDate?: IsoDate;
}

/** Holds an `IsoDate` or null. */
export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  initialDate = minDate ?? maxDate,
  ...props
}: DateFieldProps<Values, Output>) {
  const { datePicker, clock } = usePlatformAdapters();
  const { formatDate } = useFormatter();
  return (
    <SystemPickerField
      {...props}
      icon="calendar-outline"
      formatValue={formatDate}
      pickValue={date =>
        datePicker.pickDate({
          value: date ?? initialDate ?? getDhakaDate(clock.now()),
          minDate,
          maxDate,
        })
      }
    />
  );
}

/** Holds a `ClockTime` or null. */
export function TimeField<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
) {
  const { datePicker } = usePlatformAdapters();
  const { formatTime } = useFormatter();
  return (
    <SystemPickerField
      {...props}
      icon="time-outline"
      formatValue={formatTime}
      pickValue={time => datePicker.pickTime({ value: time ?? DEFAULT_TIME })}
    />
  );
}
