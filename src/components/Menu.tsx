import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Card } from './Card';
import { InlineIcon } from './Icon';
import { IconTile, type IconAppearance } from './IconTile';
import { Column, Row } from './Layout';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

export function MenuGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      {!!title && <SectionHeader title={title} />}
      <Card style={styles.group}>{children}</Card>
    </Column>
  );
}

interface MenuRowProps extends IconAppearance {
  label: string;
  value?: string;
  badgeCount?: number;
  onPress(): void;
}

export function MenuRow({
  icon,
  tone,
  label,
  value,
  badgeCount = 0,
  onPress,
}: MenuRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Row fill wrap gap="xs" justify="space-between">
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        {!!value && (
          <AppText variant="small" color="textCaption" style={styles.text}>
            {value}
          </AppText>
        )}
      </Row>
      <CountBadge count={badgeCount} />
      <InlineIcon name="chevron-forward" size={18} color={colors.textCaption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
