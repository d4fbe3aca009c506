import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../config/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'amber',
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="small" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && (
        <Button
          {...action}
          variant={tone === 'neutral' ? 'secondary' : 'primary'}
          isCompact
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingVertical: 48 },
  text: { alignSelf: 'stretch' },
});
