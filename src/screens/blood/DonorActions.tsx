import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import {
  respondToBloodRequestContract,
  withdrawBloodResponseContract,
  type BloodRequestDetail,
} from '../../domain/blood/contracts';
import { findResponseError } from '../../domain/blood/donor';
import { useCallableAction } from '../../hooks/useCallableAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useOwnDocument } from '../../hooks/useOwnDocument';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToDonorProfile } from '../../services/blood';
import { REQUEST_CONTRACTS } from './requestContracts';

const CONTRACTS = {
  respond: respondToBloodRequestContract,
  withdraw: withdrawBloodResponseContract,
};

function ResponseButton({
  action,
  requestId,
}: {
  action: keyof typeof CONTRACTS;
  requestId: string;
}) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useCallableAction(CONTRACTS[action], {
    successMessage: t(`blood.${action}.done`),
    invalidates: REQUEST_CONTRACTS,
  });
  const confirmation = {
    title: t(`blood.${action}.title`),
    message: t(`blood.${action}.message`),
    confirmLabel: t(`blood.${action}.confirm`),
    isDestructive: action === 'withdraw',
  };
  return (
    <Button
      label={t(`blood.${action}.action`)}
      icon={action === 'respond' ? 'water' : undefined}
      variant={action === 'respond' ? 'danger' : 'secondary'}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => performAction({ requestId }, confirmation)}
    />
  );
}

/** "I can donate", or the step that the user must take before it. */
export function DonorActions({ request }: { request: BloodRequestDetail }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const { status, user } = useSession();
  const profile = useOwnDocument(subscribeToDonorProfile).data;

  if (!user && status !== 'loading') {
    return (
      <Button
        label={t('blood.respond.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (request.requester) {
    return <ResponseButton action="withdraw" requestId={request.id} />;
  }
  const errorCode =
    profile === undefined
      ? null
      : findResponseError(profile, request.bloodGroup, now);
  switch (errorCode) {
    case null:
      return <ResponseButton action="respond" requestId={request.id} />;
    case 'blood.profileRequired':
      return (
        <Button
          label={t('blood.respond.register')}
          onPress={() => navigation.navigate('DonorForm')}
        />
      );
    default:
      return (
        <Notice
          message={t(`errors.${errorCode}`)}
          action={{
            label: t('blood.tabs.profile'),
            onPress: () => navigation.navigate('DonorForm'),
          }}
        />
      );
  }
}
