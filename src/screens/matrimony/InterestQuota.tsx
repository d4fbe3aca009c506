import { AppText } from '../../components/AppText';
import { getInterestQuotaContract } from '../../domain/matrimony/contracts';
import { DAILY_INTEREST_LIMIT } from '../../domain/matrimony/interest';
import { useCallableQuery } from '../../hooks/useCallable';
import { useFormatter } from '../../i18n/useFormatter';

export function InterestQuota() {
  const { t } = useFormatter();
  const quota = useCallableQuery(getInterestQuotaContract, {}).data;
  return (
    quota && (
      <AppText variant="caption" color="textCaption">
        {t('matrimony.interest.quota', {
          ...quota,
          limit: DAILY_INTEREST_LIMIT,
        })}
      </AppText>
    )
  );
}
