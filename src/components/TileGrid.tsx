import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { IconTile, type IconAppearance } from './IconTile';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

export interface Tile extends IconAppearance {
  key: string;
  label: string;
  onPress(): void;
}

export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.grid}>
      {tiles.map(({ key, icon, tone, label, onPress }) => (
        <Touchable
          key={key}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, isNarrow && styles.wideTile]}
        >
          <IconTile icon={icon} tone={tone} size={56} />
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  wideTile: { width: '33.3%' },
  label: { alignSelf: 'stretch', fontSize: 13, lineHeight: 20 },
});
