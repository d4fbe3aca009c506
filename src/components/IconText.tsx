import { StyleSheet } from 'react-native';
import { colors, typography, type ColorName } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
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
      <Icon
        name={icon}
        size={typography[variant].fontSize + 1}
        color={colors[color]}
      />
      <AppText variant={variant} color={color} style={styles.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
