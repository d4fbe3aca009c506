import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, spacing } from '../config/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        {
          rowGap: gap && spacing[gap],
          columnGap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...props
}: LayoutProps) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, style]} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.muted },
});
