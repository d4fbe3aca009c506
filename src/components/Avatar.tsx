import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

/** Shows the first letter of `name`. */
export function Avatar({ name, tone = 'amber', size = 48 }: AvatarProps) {
  const { background, foreground } = tones[tone];
  const [initial = ''] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.4,
          lineHeight: size * 0.6,
        }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
