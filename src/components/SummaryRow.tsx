import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** In points at the default text size. With less room, the text moves below the picture. */
const MIN_INLINE_WIDTH = 220;

interface SummaryRowProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** Outside the pressable part, so that a screen reader reaches a button placed here. */
  trailing?: ReactNode;
  /** A badge at the end of the pressable part. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

/** The picture, title and detail lines at the top of a card. */
export function SummaryRow({
  leading,
  title,
  subtitle,
  children,
  trailing,
  accessory,
  hasChevron,
  onPress,
}: SummaryRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const contentStyle = [styles.content, isStacked && styles.stacked];
  const content = (
    <>
      {leading}
      <Column fill style={isStacked && styles.stackedText}>
        <AppText variant="subheading">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textCaption">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {accessory}
      {hasChevron && !isStacked && (
        <Icon name="chevron-forward" size={18} color={colors.textCaption} />
      )}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} hitSlop={spacing.sm} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minWidth: '55%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stacked: { flexWrap: 'wrap' },
  stackedText: { minWidth: '100%' },
});
