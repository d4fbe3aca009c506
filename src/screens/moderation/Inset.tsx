import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { colors, radii, spacing } from '../../config/theme';

/** A captioned grey panel for a change, a report or a quotation. */
export function Inset({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}) {
  return (
    <Column style={styles.inset}>
      <AppText variant="caption" color="textCaption">
        {caption}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.screen,
  },
});
