import { StyleSheet } from 'react-native';
import { colors, typography, type ColorName } from '../config/theme';
import { DetailText } from './DetailText';
import { InlineIcon, type IconName } from './Icon';
import { Row } from './Layout';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: 'caption' | 'small';
  color?: ColorName;
}

export function IconText({
  icon,
  text,
  variant = 'small',
  color = 'textSecondary',
}: IconTextProps) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <InlineIcon
        name={icon}
        size={typography[variant].fontSize + 1}
        color={colors[color]}
      />
      <DetailText variant={variant} color={color} style={styles.shrink}>
        {text}
      </DetailText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
