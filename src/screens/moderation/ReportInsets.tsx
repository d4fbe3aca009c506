import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import type { ListingReview } from '../../domain/moderation/contracts';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { Inset } from './Inset';

export function ReportInsets({ reports }: Pick<ListingReview, 'reports'>) {
  const { t, formatTimeAgo } = useFormatter();
  const now = useNow();
  return (
    <Column gap="sm">
      {reports.map(({ id, status, reason, createdAt }) => (
        <Inset
          key={id}
          caption={joinDetails(
            t(`moderation.reports.statuses.${status}`),
            formatTimeAgo(createdAt, now),
          )}
        >
          <AppText variant="small" selectable>
            {reason || t('moderation.reports.deletedReason')}
          </AppText>
        </Inset>
      ))}
    </Column>
  );
}
