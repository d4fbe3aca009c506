import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { InlineIcon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useIsStacked } from './useIsNarrow';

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

/** The picture, title and detail lines at the top of a card. Large text moves below the picture. */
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
  const isStacked = useIsStacked();
  const contentStyle = [styles.content, isStacked && styles.stacked];
  const content = (
    <>
      {leading}
      <Column fill style={isStacked && styles.stackedText}>
        <AppText variant="subheading">{title}</AppText>
        {!!subtitle && (
          <DetailText variant="caption" color="textCaption">
            {subtitle}
          </DetailText>
        )}
        {children}
      </Column>
      {accessory}
      {hasChevron && !isStacked && (
        <InlineIcon
          name="chevron-forward"
          size={18}
          color={colors.textCaption}
        />
      )}
    </>
  );
  return (
    <Row wrap={isStacked}>
      {onPress ? (
        <Touchable onPress={onPress} hitSlop={spacing.sm} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {isStacked && leading ? (
        <View style={styles.corner}>{trailing}</View>
      ) : (
        trailing
      )}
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
  stacked: { flexWrap: 'wrap', rowGap: spacing.sm, minWidth: '75%' },
  stackedText: { minWidth: '100%' },
  corner: { position: 'absolute', top: 0, right: 0 },
});
