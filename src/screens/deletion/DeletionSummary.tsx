import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { InlineIcon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRow } from '../../components/SummaryRow';
import { colors } from '../../config/theme';
import type { User } from '../../domain/accounts/user';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';

interface ItemCardProps {
  title: string;
  items: string[];
  icon: IconName;
  iconColor: string;
}

function ItemCard({ title, items, icon, iconColor }: ItemCardProps) {
  return (
    <Card>
      <SectionHeader title={title} />
      {items.map(item => (
        <Row key={item} align="flex-start">
          <InlineIcon name={icon} size={20} color={iconColor} />
          <Column fill>
            <AppText variant="small" color="textSecondary">
              {item}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function DeletionSummary({ user }: { user: User }) {
  const { t, formatArea, formatPhone } = useFormatter();
  return (
    <ScrollContent>
      <SummaryRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={joinDetails(
          user.phone && formatPhone(user.phone),
          formatArea(user.area),
        )}
      />
      <Notice icon="warning-outline" message={t('deletion.summary')} />
      <ItemCard
        title={t('deletion.removedTitle')}
        items={t('deletion.removed', { returnObjects: true })}
        icon="close-circle"
        iconColor={colors.danger}
      />
      <ItemCard
        title={t('deletion.keptTitle')}
        items={t('deletion.kept', { returnObjects: true })}
        icon="archive-outline"
        iconColor={colors.textCaption}
      />
    </ScrollContent>
  );
}
