import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { hasErrorCode } from '../../domain/callables/AppError';
import { getMemberContract } from '../../domain/matrimony/contracts';
import { useCallableQuery } from '../../hooks/useCallable';
import { useRefetchOnNotification } from '../../hooks/useRefetchOnNotification';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { MatrimonyIntro } from './MatrimonyIntro';
import { MemberDetail } from './MemberDetail';
import { MEMBER_CONTRACTS } from './memberContracts';

export function MemberScreen({
  route,
  navigation,
}: ScreenProps<'MatrimonyMember'>) {
  const { t } = useFormatter();
  const { user } = useSession();
  const query = useCallableQuery(
    getMemberContract,
    user && { memberId: route.params.memberId },
  );
  useRefetchOnNotification('matrimony', MEMBER_CONTRACTS);
  if (query.data) {
    return <MemberDetail member={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t('features.matrimony')} banner={<OfflineBanner />}>
      <AccountGate icon="heart" message={t('matrimony.intro.members.message')}>
        {() =>
          hasErrorCode(query.error, 'matrimony.profileRequired') ? (
            <MatrimonyIntro />
          ) : (
            <AsyncContent state={query}>
              {() => (
                <EmptyState
                  icon="eye-off"
                  tone="neutral"
                  title={t('matrimony.member.unavailable')}
                  action={{
                    label: t('matrimony.browse.open'),
                    onPress: () =>
                      navigation.popTo('Matrimony', { tab: 'browse' }),
                  }}
                />
              )}
            </AsyncContent>
          )
        }
      </AccountGate>
    </Screen>
  );
}
