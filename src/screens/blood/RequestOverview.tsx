import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FactGrid } from '../../components/FactGrid';
import { Column, Row } from '../../components/Layout';
import { colors, radii, spacing } from '../../config/theme';
import { getOtherCompatibleGroups } from '../../domain/blood/bloodGroups';
import type { BloodRequestSummary } from '../../domain/blood/contracts';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { BloodGroupBadge } from './BloodGroupBadge';
import { RequestBadges } from './RequestBadges';

export function RequestHeading({ request }: { request: BloodRequestSummary }) {
  return (
    <Column align="center" gap="sm" style={styles.heading}>
      <BloodGroupBadge bloodGroup={request.bloodGroup} size={72} />
      <AppText role="heading" variant="heading" align="center">
        {request.hospital}
      </AppText>
      <Row wrap justify="center">
        <RequestBadges request={request} />
      </Row>
    </Column>
  );
}

export function RequestFacts({ request }: { request: BloodRequestSummary }) {
  const { t, formatArea, formatDateTime, formatTimeAgo } = useFormatter();
  const now = useNow();
  return (
    <FactGrid
      facts={[
        {
          label: t('blood.request.amount'),
          value: t('blood.request.unitCount', { count: request.units }),
        },
        {
          label: t('blood.request.neededBy'),
          value: formatDateTime(request.neededBy, now),
        },
        { label: t('common.area'), value: formatArea(request.area) },
        {
          label: t('blood.request.posted'),
          value: formatTimeAgo(request.createdAt, now),
        },
        {
          label: t('blood.request.compatibleGroups'),
          value: [
            request.bloodGroup,
            ...getOtherCompatibleGroups(request.bloodGroup),
          ].join(', '),
        },
        {
          label: t('blood.request.answered'),
          value: t('blood.request.donorCount', {
            count: request.responseCount,
          }),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerTint,
  },
});
