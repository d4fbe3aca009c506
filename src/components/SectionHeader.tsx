import { StyleSheet } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={action && styles.withAction}>
      <Column fill>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </Column>
      {action && <Button {...action} variant="link" isCompact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the part of the action's touch target that is taller than the title.
  withAction: { marginVertical: -spacing.sm },
});
