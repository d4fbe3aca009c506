import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFormatter } from '../../i18n/useFormatter';
import type { ControlledFieldProps } from './Field';
import { TextField } from './TextField';

interface BilingualFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  englishName: FieldPath<Values>;
  multiline?: boolean;
}

/** A text field followed by its optional English version. */
export function BilingualField<Values extends FieldValues, Output>({
  englishName,
  ...props
}: BilingualFieldProps<Values, Output>) {
  const { t } = useFormatter();
  return (
    <>
      <TextField {...props} />
      <TextField
        {...props}
        name={englishName}
        label={t('common.inEnglish', { label: props.label })}
        isOptional
      />
    </>
  );
}
