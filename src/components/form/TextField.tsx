import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { InlineIcon, type IconName } from '../Icon';
import { Field, fieldStyles, type ControlledFieldProps } from './Field';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Omit<
      TextInputProps,
      'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
    > {
  icon?: IconName;
  /** Fixed text before the value, such as ৳. */
  prefix?: string;
  trailing?: ReactNode;
}

/** Holds the text as typed. The schema converts it, for example with `acceptNumberText`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  icon,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          !!error && fieldStyles.invalidBox,
        ]}
      >
        {icon && (
          <InlineIcon
            name={icon}
            size={20}
            color={error ? colors.danger : colors.textCaption}
          />
        )}
        {!!prefix && <AppText>{prefix}</AppText>}
        <TextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          placeholderTextColor={colors.textCaption}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing ??
          (!!error && (
            <InlineIcon name="alert-circle" size={20} color={colors.danger} />
          ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
