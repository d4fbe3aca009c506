import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../config/theme';

/** For text inside a control of fixed size, such as a tab or a tile. */
export const COMPACT_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create(typography);
