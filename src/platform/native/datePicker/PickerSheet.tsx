import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { colors, sizes, spacing } from '../../../config/theme';
import type { PickerRequest } from './types';

export interface PickerSheetProps {
  request: PickerRequest;
  onClose(date: Date | null): void;
}

/** Uses a window overlay, because iOS cannot present a `Modal` beside an open one. */
export function PickerSheet({ request, onClose }: PickerSheetProps) {
  const { t, i18n } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [value, setValue] = useState(request.value);

  return (
    <FullWindowOverlay>
      <View style={styles.backdrop} onAccessibilityEscape={() => onClose(null)}>
        <Pressable
          aria-hidden
          onPress={() => onClose(null)}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom }]}>
          <DateTimePicker
            {...request}
            value={value}
            // Only the spinner follows `locale` reliably.
            display="spinner"
            locale={i18n.language}
            themeVariant="light"
            onValueChange={(_event, date) => setValue(date)}
            style={styles.picker}
          />
          <Row>
            <Button
              fill
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => onClose(null)}
            />
            <Button
              fill
              label={t('common.done')}
              onPress={() => onClose(value)}
            />
          </Row>
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  picker: { alignSelf: 'center' },
});
