import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { SwitchRow } from '../../components/form/SwitchField';
import { ScrollContent } from '../../components/ScrollContent';
import {
  deleteMatrimonyProfileContract,
  setMatrimonyVisibilityContract,
} from '../../domain/matrimony/contracts';
import type { MatrimonyProfile } from '../../domain/matrimony/profile';
import { useCallableMutation } from '../../hooks/useCallable';
import { useCallableAction } from '../../hooks/useCallableAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ProfileSummary } from './ProfileSummary';
import { MEMBER_CONTRACTS } from './memberContracts';

function VisibilitySwitch({ visible }: { visible: boolean }) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { showError } = useDialogs();
  const mutation = useCallableMutation(setMatrimonyVisibilityContract, {
    invalidates: MEMBER_CONTRACTS,
    onError: showError,
  });
  return (
    <SwitchRow
      label={t('matrimony.form.visible')}
      hint={t('matrimony.form.visibleHint')}
      value={visible}
      isDisabled={!isOnline || mutation.isPending}
      onChange={value => mutation.mutate({ visible: value })}
    />
  );
}

function DeleteProfileButton() {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useCallableAction(
    deleteMatrimonyProfileContract,
    {
      successMessage: t('common.deleted'),
      invalidates: MEMBER_CONTRACTS,
    },
  );
  const confirmation = {
    title: t('matrimony.deletion.title'),
    message: t('matrimony.deletion.message'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <Button
      label={t('matrimony.deletion.action')}
      variant="dangerLink"
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => performAction({}, confirmation)}
    />
  );
}

export function OwnProfileTab({ profile }: { profile: MatrimonyProfile }) {
  const { t, formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const acceptedOnlyText = t('matrimony.own.acceptedOnly');
  const photoAudienceText = profile.isPhotoPublic
    ? t('matrimony.own.allMembers')
    : acceptedOnlyText;
  return (
    <ScrollContent>
      <Card>
        <ProfileSummary profile={profile} />
        <FactGrid
          facts={[
            {
              label: t('matrimony.own.phoneAudience'),
              value: acceptedOnlyText,
            },
            {
              label: t('matrimony.own.photoAudience'),
              value: profile.photo && photoAudienceText,
            },
            {
              label: t('matrimony.own.birthDate'),
              value: formatDate(profile.birthDate),
            },
          ]}
        />
      </Card>
      <Card>
        <VisibilitySwitch visible={profile.visible} />
      </Card>
      <Button
        label={t('matrimony.own.edit')}
        icon="create-outline"
        onPress={() => navigation.navigate('MatrimonyForm')}
      />
      <DeleteProfileButton />
    </ScrollContent>
  );
}
