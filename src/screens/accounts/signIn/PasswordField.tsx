import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import {
  MIN_PASSWORD_LENGTH,
  type Credentials,
} from '../../../domain/accounts/forms';
import { useFormatter } from '../../../i18n/useFormatter';

interface PasswordFieldProps {
  control: Control<Credentials, unknown, Credentials>;
  isNew: boolean;
  onSubmit(): void;
}

export function PasswordField({
  control,
  isNew,
  onSubmit,
}: PasswordFieldProps) {
  const { t } = useFormatter();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      control={control}
      name="password"
      label={t('accounts.email.password')}
      hint={
        isNew
          ? t('accounts.email.passwordHint', { min: MIN_PASSWORD_LENGTH })
          : undefined
      }
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      onSubmitEditing={onSubmit}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isVisible
                ? 'accounts.email.hidePassword'
                : 'accounts.email.showPassword',
            )}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md },
});
