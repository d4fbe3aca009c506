import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row>
      <Column fill>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </Column>
      {action && <Button {...action} variant="link" isCompact />}
    </Row>
  );
}
