import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { BackButton, Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, radii, sizes, spacing } from '../../config/theme';
import {
  DetailHeader,
  useHeaderHeight,
  type DetailHeaderProps,
} from './DetailHeader';

const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface DetailScreenProps extends DetailHeaderProps {
  /** Appears in the toolbar once the content has scrolled under it. */
  title: string;
  /** White `IconButton`s at the top right. */
  headerActions?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): unknown;
  children: ReactNode;
}

/** The frame of a listing, place or event: pictures on top and a rounded sheet of content. */
export function DetailScreen({
  title,
  headerActions,
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: DetailScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const [isToolbarOpaque, setIsToolbarOpaque] = useState(false);
  // The scroll offset at which the sheet reaches the toolbar.
  const opaqueOffset =
    useHeaderHeight(headerProps.photoIds) - radii.tile - TOOLBAR_HEIGHT;
  return (
    <Screen background="card" footer={footer}>
      <ScrollContent
        isFullBleed
        onRefresh={onRefresh}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsToolbarOpaque(event.nativeEvent.contentOffset.y > opaqueOffset)
        }
      >
        <DetailHeader {...headerProps} />
        <View style={styles.sheet}>
          {banner}
          <Column gap="lg" style={styles.content}>
            {children}
          </Column>
        </View>
      </ScrollContent>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
      <Row
        justify="space-between"
        style={[
          styles.toolbar,
          isToolbarOpaque && styles.opaqueToolbar,
          { paddingTop: topInset + spacing.sm },
        ]}
      >
        <BackButton appearance="white" />
        {isToolbarOpaque && (
          <Column fill>
            <AppText
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
          </Column>
        )}
        <Row>{headerActions}</Row>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'auto',
  },
  sheet: {
    marginTop: -radii.tile,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  content: { padding: spacing.lg },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    opacity: 0.7,
    backgroundColor: colors.card,
  },
});
