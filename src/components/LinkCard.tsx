import { Card } from './Card';
import { IconTile, type IconAppearance } from './IconTile';
import { SummaryRow } from './SummaryRow';

interface LinkCardProps extends IconAppearance {
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A card that only opens another screen. */
export function LinkCard({ icon, tone, ...rowProps }: LinkCardProps) {
  return (
    <Card>
      <SummaryRow
        {...rowProps}
        leading={<IconTile icon={icon} tone={tone} />}
        hasChevron
      />
    </Card>
  );
}
