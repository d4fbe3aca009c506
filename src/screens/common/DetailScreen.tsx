import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/Layout';
import { BackButton, Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, radii, spacing } from '../../config/theme';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';

interface DetailScreenProps extends DetailHeaderProps {
  /** White `IconButton`s at the top right. */
  headerActions?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): unknown;
  children: ReactNode;
}

/** The frame of a listing, place or event: pictures on top and a rounded sheet of content. */
export function DetailScreen({
  headerActions,
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: DetailScreenProps) {
  const topInset = useSafeAreaInsets().top;
  return (
    <Screen background="card" footer={footer}>
      <ScrollContent isFullBleed onRefresh={onRefresh}>
        <DetailHeader {...headerProps} />
        <Row
          justify="space-between"
          style={[styles.buttons, { top: topInset + spacing.sm }]}
        >
          <BackButton appearance="white" />
          <Row>{headerActions}</Row>
        </Row>
        <View style={styles.sheet}>
          {banner}
          <Column gap="lg" style={styles.content}>
            {children}
          </Column>
        </View>
      </ScrollContent>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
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
