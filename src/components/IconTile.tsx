import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../config/theme';
import { Icon, type IconName } from './Icon';

/** How a record without a photo is drawn. */
export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends IconAppearance {
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 48, isRound }: IconTileProps) {
  const { background, foreground } = tones[tone];
  const borderRadius = isRound ? size / 2 : size * 0.3;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
