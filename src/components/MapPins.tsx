import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconAppearance } from './IconTile';

/** Android rasterises a marker once, so every pin has this fixed size and unscaled text. */
export const PIN_SIZE = 44;

export function IconPin({
  icon,
  tone,
  isSelected,
}: IconAppearance & { isSelected?: boolean }) {
  return (
    <View
      style={[
        styles.pin,
        {
          backgroundColor: isSelected ? colors.primary : tones[tone].foreground,
        },
      ]}
    >
      <Icon
        name={icon}
        size={20}
        color={isSelected ? colors.text : colors.textInverse}
      />
    </View>
  );
}

export function ClusterPin({ countText }: { countText: string }) {
  return (
    <View style={styles.pin}>
      <AppText variant="label" color="textInverse" allowFontScaling={false}>
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
