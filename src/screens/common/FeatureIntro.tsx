import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile, type IconAppearance } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { SummaryRow } from '../../components/SummaryRow';
import { useRequireAccount } from '../../hooks/useRequireAccount';

interface Explanation extends IconAppearance {
  title: string;
  message: string;
}

interface FeatureIntroProps extends Explanation {
  points: Explanation[];
  joinLabel: string;
  /** Called once the user is signed in. */
  onJoin(): void;
}

/** Explains a feature to someone who has not joined it. */
export function FeatureIntro({
  icon,
  tone,
  title,
  message,
  points,
  joinLabel,
  onJoin,
}: FeatureIntroProps) {
  const requireAccount = useRequireAccount();

  async function joinFeature() {
    if (await requireAccount()) {
      onJoin();
    }
  }

  return (
    <ScrollContent>
      <Column align="center" gap="sm">
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      <Card>
        {points.map(point => (
          <SummaryRow
            key={point.title}
            leading={<IconTile icon={point.icon} tone={point.tone} size={40} />}
            title={point.title}
          >
            <AppText variant="small" color="textSecondary">
              {point.message}
            </AppText>
          </SummaryRow>
        ))}
      </Card>
      <Button label={joinLabel} onPress={joinFeature} />
    </ScrollContent>
  );
}
