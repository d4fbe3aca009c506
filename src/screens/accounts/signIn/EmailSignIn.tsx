import { usePreventRemove } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/form/FormScrollView';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/Layout';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useFormatter } from '../../../i18n/useFormatter';
import { AuthHeading } from '../AuthLayout';
import { OrDivider } from './OrDivider';
import { PasswordField } from './PasswordField';
import { useEmailForm } from './useEmailForm';

const LINKED_MODES = {
  signIn: ['reset', 'signUp'],
  signUp: ['signIn'],
  reset: ['signIn'],
} as const;

export function EmailSignIn({ onUsePhone }: { onUsePhone(): void }) {
  const { t } = useFormatter();
  const { mode, changeMode, form, request, submitForm } = useEmailForm();
  const isReset = mode === 'reset';
  usePreventRemove(true, () =>
    mode === 'signIn' ? onUsePhone() : changeMode('signIn'),
  );

  return (
    <FormScrollView submitCount={form.formState.submitCount}>
      <AuthHeading
        title={t(`accounts.email.${mode}.title`)}
        message={t(`accounts.email.${mode}.message`)}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('accounts.email.label')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint={isReset ? 'send' : 'next'}
        onSubmitEditing={isReset ? submitForm : () => form.setFocus('password')}
      />
      {!isReset && (
        <PasswordField
          control={form.control}
          isNew={mode === 'signUp'}
          onSubmit={submitForm}
        />
      )}
      {isReset && request.isSuccess && (
        <Notice
          icon="mail-unread-outline"
          message={t('accounts.email.resetSent', {
            email: request.variables.email,
          })}
        />
      )}
      <ErrorNotice error={request.error} />
      <Column gap="xs">
        <Button
          label={t(`accounts.email.${mode}.action`)}
          isLoading={request.isPending}
          onPress={submitForm}
        />
        <Row wrap justify="space-around">
          {LINKED_MODES[mode].map(linkedMode => (
            <Button
              key={linkedMode}
              label={t(`accounts.email.${linkedMode}.link`)}
              variant="link"
              isCompact
              onPress={() => changeMode(linkedMode)}
            />
          ))}
        </Row>
        <OrDivider />
      </Column>
      <Button
        label={t('accounts.signIn.usePhone')}
        variant="secondary"
        icon="call-outline"
        onPress={onUsePhone}
      />
    </FormScrollView>
  );
}
