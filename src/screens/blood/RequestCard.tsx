import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Divider, Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import type { BloodRequestSummary } from '../../domain/blood/contracts';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BloodGroupBadge } from './BloodGroupBadge';
import { RequestBadges } from './RequestBadges';

export function RequestCard({ request }: { request: BloodRequestSummary }) {
  const { t, formatArea, formatDateTime } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Card>
      <SummaryRow
        leading={<BloodGroupBadge bloodGroup={request.bloodGroup} />}
        title={request.hospital}
        hasChevron
        onPress={() =>
          navigation.navigate('BloodRequest', { requestId: request.id })
        }
      >
        <IconText
          icon="water-outline"
          text={joinDetails(
            t('blood.request.unitCount', { count: request.units }),
            formatArea(request.area),
          )}
        />
        <IconText
          icon="time-outline"
          text={formatDateTime(request.neededBy, now)}
        />
      </SummaryRow>
      <Divider />
      <Row wrap>
        <RequestBadges request={request} />
        {request.responseCount > 0 && (
          <AppText variant="caption" color="textCaption">
            {t('blood.request.responseCount', { count: request.responseCount })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
