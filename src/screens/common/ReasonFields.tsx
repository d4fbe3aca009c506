import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/form/TextField';
import { InlineIcon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { reasonFormSchema } from '../../domain/moderation/reason';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';

type ReasonFormSchema = typeof reasonFormSchema;

interface ReasonFieldsProps {
  control: Control<
    z.input<ReasonFormSchema>,
    unknown,
    z.output<ReasonFormSchema>
  >;
  /** Translated reasons. */
  presets: readonly string[];
}

export function useReasonForm() {
  return useSchemaForm(reasonFormSchema, { preset: '', details: '' });
}

export function ReasonFields({ control, presets }: ReasonFieldsProps) {
  const { t } = useFormatter();
  const { field } = useController({
    control,
    name: 'preset',
    rules: { deps: 'details' },
  });
  return (
    <>
      <Column role="radiogroup" gap="sm">
        {presets.map(preset => {
          const isSelected = preset === field.value;
          return (
            <Touchable
              key={preset}
              role="radio"
              aria-label={preset}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? '' : preset)}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <InlineIcon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={20}
                color={isSelected ? colors.link : colors.textCaption}
              />
              <Column fill>
                <AppText variant={isSelected ? 'label' : 'small'}>
                  {preset}
                </AppText>
              </Column>
            </Touchable>
          );
        })}
      </Column>
      <TextField
        control={control}
        name="details"
        label={t('moderation.reason.details')}
        isOptional={field.value !== ''}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  preset: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
