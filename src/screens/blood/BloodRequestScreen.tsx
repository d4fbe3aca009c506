import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getBloodRequestStatus } from '../../domain/blood/bloodRequest';
import { getBloodRequestContract } from '../../domain/blood/contracts';
import { useCallableQuery } from '../../hooks/useCallable';
import { useMarkNotificationsSeen } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnNotification } from '../../hooks/useRefetchOnNotification';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner } from '../common/OfflineBanner';
import { DonorActions } from './DonorActions';
import { RequesterContact, ResponderList } from './RequestContacts';
import { RequesterActions } from './RequesterActions';
import { RequestFacts, RequestHeading } from './RequestOverview';
import { ShareRequestButton } from './ShareRequestButton';
import { REQUEST_CONTRACTS } from './requestContracts';

export function BloodRequestScreen({
  route,
  navigation,
}: ScreenProps<'BloodRequest'>) {
  const { t } = useFormatter();
  const now = useNow();
  const { requestId } = route.params;
  const query = useCallableQuery(getBloodRequestContract, { requestId });
  useRefetchOnNotification('blood', REQUEST_CONTRACTS);
  useMarkNotificationsSeen('blood', requestId);
  const openRequest =
    query.data && getBloodRequestStatus(query.data, now) === 'open'
      ? query.data
      : null;
  const Actions = openRequest?.isOwn ? RequesterActions : DonorActions;

  return (
    <Screen
      title={t('blood.request.title')}
      background="card"
      banner={<OfflineBanner reason={t('blood.offline')} />}
      footer={openRequest && <Actions request={openRequest} />}
    >
      <AsyncContent state={query}>
        {request =>
          request ? (
            <ScrollContent onRefresh={query.refetch}>
              <RequestHeading request={request} />
              {request.isOwn && <ResponderList request={request} />}
              {request.requester && (
                <RequesterContact
                  {...request.requester}
                  isRequestOpen={!!openRequest}
                />
              )}
              <RequestFacts request={request} />
              {openRequest && <ShareRequestButton request={request} />}
            </ScrollContent>
          ) : (
            <EmptyState
              icon="water"
              tone="neutral"
              title={t('blood.request.removed')}
              action={{
                label: t('blood.request.seeOpen'),
                onPress: () => navigation.popTo('Blood', { tab: 'requests' }),
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
