import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '../Icon';
import { OptionSheet, type Option } from '../OptionSheet';
import { Field, type ControlledFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  icon?: IconName;
}

/** One value out of many, chosen in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  icon,
  ...fieldProps
}: SelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find(option => option.value === field.value)?.label}
        icon={icon}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
