import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '../Chip';
import type { Option } from '../OptionSheet';
import { Field, type ControlledFieldProps } from './Field';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  /** The field's value is an array of the chosen values. */
  isMultiple?: boolean;
}

/** One or several values out of a few, all visible as chips. A second tap clears an optional choice. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isMultiple,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: unknown[] = isMultiple
    ? (field.value ?? [])
    : [field.value];

  function selectValue(value: unknown) {
    const isSelected = selectedValues.includes(value);
    if (!isMultiple) {
      field.onChange(isSelected && fieldProps.isOptional ? null : value);
    } else if (isSelected) {
      field.onChange(
        selectedValues.filter(selectedValue => selectedValue !== value),
      );
    } else {
      field.onChange([...selectedValues, value]);
    }
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ value, label, icon }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={String(value)}
              type={isMultiple ? 'toggle' : 'choice'}
              label={label}
              icon={isSelected ? 'checkmark' : icon}
              isSelected={isSelected}
              onPress={() => selectValue(value)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
