import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { fieldStyles } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { CODE_LENGTH, normalizeCode } from '../../../domain/accounts/phoneCode';
import { useFormatter } from '../../../i18n/useFormatter';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Digits that do not fit after `code` replace it, so that a pasted or retyped code is never merged with the old one. */
function getEnteredCode(code: string, text: string): string {
  const digits = normalizeCode(text);
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(code);
  return (isOverflowing ? digits.slice(code.length) : digits).slice(
    0,
    CODE_LENGTH,
  );
}

/** One invisible input lies over the boxes, so that paste, autofill and backspace work natively. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps) {
  const { t, formatDigits } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  return (
    <View>
      <Row aria-hidden justify="center">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              isFocused && index === activeIndex && fieldStyles.focusedBox,
              isInvalid && fieldStyles.invalidBox,
              styles.box,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatDigits(code.charAt(index))}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('accounts.code.label')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        selection={{ start: code.length, end: code.length }}
        value={code}
        onChangeText={text => onChange(getEnteredCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    maxWidth: 64,
    minHeight: 62,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
