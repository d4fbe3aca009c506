import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { fieldStyles } from './form/Field';
import { InlineIcon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchInput({
  value,
  onChange,
  onSubmit,
  placeholder,
  autoFocus,
}: SearchInputProps) {
  const { t } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.pill,
        value === '' && styles.empty,
        isFocused && styles.focused,
      ]}
    >
      {value === '' && (
        <InlineIcon name="search-outline" size={20} color={colors.link} />
      )}
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColor={colors.textCaption}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  empty: { paddingRight: spacing.md },
  focused: { borderColor: colors.primary },
});
