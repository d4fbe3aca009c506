import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Column, Row } from '../../../components/Layout';
import { SummaryRow } from '../../../components/SummaryRow';
import {
  dismissPersonReportContract,
  listModerationHistoryContract,
} from '../../../domain/moderation/contracts';
import type { PersonReport } from '../../../domain/moderation/report';
import { useCallableAction } from '../../../hooks/useCallableAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { subscribeToOpenPersonReports } from '../../../services/moderation';
import { Inset } from '../Inset';
import { PhotoGrid } from '../PhotoGrid';
import { SuspendButton } from '../SuspendButton';
import { QueueList } from './QueueList';

function ReportedContent({ source, content, photoId }: PersonReport) {
  const { t } = useFormatter();
  const texts = content.filter(Boolean);
  if (texts.length === 0 && !photoId) {
    return null;
  }
  return (
    <Inset caption={t(`moderation.reports.content.${source}`)}>
      <Column gap="sm">
        {texts.map((text, index) => (
          <AppText key={index} variant="small" selectable>
            {text}
          </AppText>
        ))}
        <PhotoGrid photoIds={photoId ? [photoId] : []} />
      </Column>
    </Inset>
  );
}

function PersonReportCard({ report }: { report: PersonReport }) {
  const { t, formatTimeAgo } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const dismissal = useCallableAction(dismissPersonReportContract, {
    invalidates: [listModerationHistoryContract],
    successMessage: t('moderation.decisions.dismissReports.done'),
  });
  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={report.reportedName} tone="red" />}
        title={report.reportedName}
        subtitle={joinDetails(
          t(`moderation.reports.sources.${report.source}`),
          formatTimeAgo(report.createdAt, now),
        )}
      />
      <IconText icon="flag" text={report.reason} color="dangerText" />
      <ReportedContent {...report} />
      <Row align="stretch">
        <Button
          label={t('moderation.decisions.dismissReports.action')}
          variant="secondary"
          isCompact
          fill
          isLoading={dismissal.isPending}
          isDisabled={!isOnline}
          onPress={() => dismissal.performAction({ reportId: report.id })}
        />
        <SuspendButton
          userId={report.reportedUserId}
          name={report.reportedName}
          label={t('moderation.suspension.action')}
          variant="danger"
        />
      </Row>
    </Card>
  );
}

export function ReportedPeople() {
  const { t } = useFormatter();
  const reports = usePagedSubscription(subscribeToOpenPersonReports, {});
  return (
    <QueueList
      state={reports}
      renderItem={report => <PersonReportCard report={report} />}
      empty={t('moderation.reports.noPeople', { returnObjects: true })}
    />
  );
}
