import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  /** Without `title` and `headerContent`, the content starts behind the status bar. */
  title?: string;
  /** Replaces the centred title, for a search field or a chat partner. */
  headerContent?: ReactNode;
  headerAction?: ReactNode;
  /** Chips or tabs that stay below the header. */
  toolbar?: ReactNode;
  banner?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Forms and detail screens are white (`card`); lists are grey. */
  background?: 'screen' | 'card';
  children: ReactNode;
}

export function BackButton({ appearance }: { appearance?: 'white' }) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      appearance={appearance}
      onPress={navigation.goBack}
    />
  );
}

/** The frame of every screen: header, safe areas and keyboard avoidance. */
export function Screen({
  title,
  headerContent,
  headerAction,
  toolbar,
  banner,
  footer,
  background = 'screen',
  children,
}: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <Column
      fill
      style={[
        { backgroundColor: colors[footer ? 'card' : background] },
        !isTab && { paddingBottom: bottomInset },
      ]}
    >
      {(title !== undefined || !!headerContent) && (
        <View
          style={[
            styles.header,
            !!toolbar && styles.headerBorder,
            { paddingTop: topInset },
          ]}
        >
          <Row gap="xs" style={styles.headerRow}>
            <View style={styles.headerSide}>{!isTab && <BackButton />}</View>
            <Column fill>
              {headerContent ?? (
                <AppText
                  role="heading"
                  variant="heading"
                  align="center"
                  numberOfLines={2}
                >
                  {title}
                </AppText>
              )}
            </Column>
            <Row
              style={headerContent ? styles.headerMargin : styles.headerSide}
            >
              {headerAction}
            </Row>
          </Row>
          {toolbar}
        </View>
      )}
      {banner}
      <Column fill style={{ backgroundColor: colors[background] }}>
        {children}
      </Column>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.card },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  headerRow: { minHeight: 56, paddingHorizontal: spacing.xs },
  headerSide: { minWidth: sizes.touchTarget },
  headerMargin: { minWidth: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
