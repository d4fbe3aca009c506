import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useWindowDimensions } from 'react-native';
import { colors } from '../config/theme';

const MATERIAL_PREFIX = 'mdi:';
/** A larger icon would take too much of the line from its text. */
const MAX_INLINE_SCALE = 1.6;

/** An Ionicons name, or a Material Design Icons name after `mdi:`. */
export type IconName =
  IoniconsIconName | `${typeof MATERIAL_PREFIX}${MaterialDesignIconsIconName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = colors.text }: IconProps) {
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(
      MATERIAL_PREFIX.length,
    ) as MaterialDesignIconsIconName;
    return (
      <MaterialDesignIcons
        aria-hidden
        name={materialName}
        size={size}
        color={color}
      />
    );
  }
  return (
    <Ionicons
      aria-hidden
      name={name as IoniconsIconName}
      size={size}
      color={color}
    />
  );
}

/** An icon beside text, which grows with the system text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Icon
      {...props}
      size={Math.round(size * Math.min(fontScale, MAX_INLINE_SCALE))}
    />
  );
}
