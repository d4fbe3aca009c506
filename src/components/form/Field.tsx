import { useContext, useEffect, useRef, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../AppText';
import { InvalidFieldsContext } from './FormScrollView';

export interface FieldProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of a field that react-hook-form controls. */
export interface ControlledFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  const { t } = useFormatter();
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) {
      return;
    }
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={fieldStyles.field}>
      <AppText variant="label">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="dangerText"
        >
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="caption" color="textCaption">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  /** A `TextInput` whose parent draws the border and the focus ring. */
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focusedBox: {
    borderWidth: 2,
    paddingHorizontal: 13,
    borderColor: colors.primary,
  },
  invalidBox: {
    borderWidth: 2,
    paddingHorizontal: 13,
    borderColor: colors.danger,
  },
});
