import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field, fieldStyles } from '../../../components/form/Field';
import { InlineIcon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';
import { LegalLinks } from './LegalLinks';

/** The `hasAcceptedTerms` checkbox of the enclosing `FormProvider`. */
export function TermsField() {
  const { t } = useFormatter();
  const { field, fieldState } = useController<{ hasAcceptedTerms: boolean }>({
    name: 'hasAcceptedTerms',
  });
  return (
    <Column>
      <Field
        label={t('accounts.registration.consent')}
        error={fieldState.error?.message}
      >
        <Touchable
          role="checkbox"
          aria-checked={field.value}
          onPress={() => field.onChange(!field.value)}
          style={[
            fieldStyles.box,
            fieldState.invalid && fieldStyles.invalidBox,
          ]}
        >
          <InlineIcon
            name={field.value ? 'checkbox' : 'square-outline'}
            size={24}
            color={field.value ? colors.link : colors.textCaption}
          />
          <AppText variant="small" style={styles.label}>
            {t('accounts.registration.acceptTerms')}
          </AppText>
        </Touchable>
      </Field>
      <LegalLinks />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: spacing.md },
});
