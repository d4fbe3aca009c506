import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../AppText';
import { InlineIcon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { fieldStyles } from './Field';

interface PickerButtonProps {
  label: string;
  /** The chosen value as text; empty while nothing is chosen. */
  valueText?: string | null;
  icon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input and opens a picker. Its accessible name is `label: value`. */
export function PickerButton({
  label,
  valueText,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps) {
  const { t } = useFormatter();
  const text = valueText || t('common.choose');

  function openPicker() {
    // A focused input would reopen the keyboard and scroll back to itself when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={openPicker}
      style={[fieldStyles.box, isInvalid && fieldStyles.invalidBox]}
    >
      {icon && <InlineIcon name={icon} size={20} color={colors.textCaption} />}
      <Column fill style={styles.value}>
        <AppText color={valueText ? 'text' : 'textCaption'}>{text}</AppText>
      </Column>
      <InlineIcon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: spacing.sm },
});
