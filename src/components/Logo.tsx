import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../config/theme';

/** The artwork of src/assets/logo.svg. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.primary} />
      <Path
        d="M48 14a27 27 0 0 0-27 27c0 19 27 42 27 42s27-23 27-42a27 27 0 0 0-27-27z"
        fill={colors.text}
      />
      <G fill="none" strokeWidth={4.5} strokeLinecap="round">
        <Path
          d="M34 33q7-6 14 0t14 0M34 43q7-6 14 0t14 0"
          stroke={colors.card}
        />
        <Path d="M39 53q4.5-4 9 0t9 0" stroke={colors.primary} />
      </G>
    </Svg>
  );
}
