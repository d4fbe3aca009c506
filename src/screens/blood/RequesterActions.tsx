import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import {
  closeBloodRequestContract,
  type BloodRequestDetail,
} from '../../domain/blood/contracts';
import { useCallableAction } from '../../hooks/useCallableAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { REQUEST_CONTRACTS } from './requestContracts';

export function RequesterActions({ request }: { request: BloodRequestDetail }) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useCallableAction(
    closeBloodRequestContract,
    {
      successMessage: t('blood.close.done'),
      invalidates: REQUEST_CONTRACTS,
    },
  );

  function closeRequest(status: 'fulfilled' | 'closed') {
    void performAction(
      { requestId: request.id, status },
      {
        title: t(`blood.close.${status}.title`),
        message: t('blood.close.message'),
        confirmLabel: t(`blood.close.${status}.confirm`),
        isDestructive: status === 'closed',
      },
    );
  }

  return (
    <Row align="stretch">
      <Button
        label={t('blood.close.closed.action')}
        variant="secondary"
        fill
        isDisabled={!isOnline || isPending}
        onPress={() => closeRequest('closed')}
      />
      <Button
        label={t('blood.close.fulfilled.action')}
        fill
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => closeRequest('fulfilled')}
      />
    </Row>
  );
}
