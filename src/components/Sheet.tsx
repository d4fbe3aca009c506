import type { ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useBottomInset } from './useBottomInset';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present two
 * sibling modals, so nest a second sheet inside the first or close the first.
 */
export function Sheet({ title, onClose, toolbar, children }: SheetProps) {
  const { t } = useFormatter();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that is presented while another is still animating out.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: topInset + spacing.xl }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
          <Row style={styles.header}>
            <Column fill>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            </Column>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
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
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  header: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
