import { useState } from 'react';
import type { User } from '../../domain/accounts/user';
import { saveMatrimonyProfileContract } from '../../domain/matrimony/contracts';
import {
  getPhotoIds,
  type MatrimonyProfile,
  type ProfileContent,
  createProfileFormSchema,
} from '../../domain/matrimony/profile';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useOwnDocument } from '../../hooks/useOwnDocument';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToMatrimonyProfile } from '../../services/matrimony';
import { FormScreen } from '../common/FormScreen';
import { OwnProfileLoader } from '../common/OwnProfileLoader';
import { ProfileFields } from './ProfileFields';
import { MEMBER_CONTRACTS } from './memberContracts';

function MatrimonyForm({
  user,
  profile,
}: {
  user: User;
  profile: MatrimonyProfile | null;
}) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();
  const { showToast } = useDialogs();
  const [hasUnfinishedUpload, setHasUnfinishedUpload] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(
    createProfileFormSchema(useNow()),
    {
      displayName: '',
      birthDate: '',
      area: user.area,
      about: '',
      isPhotoPublic: false,
      visible: true,
      ...profile,
      photoIds: getPhotoIds(profile),
    },
  );
  const { allowExit } = useDiscardGuard(
    formState.isDirty || hasUnfinishedUpload,
  );
  const save = useCallableMutation(saveMatrimonyProfileContract, {
    invalidates: MEMBER_CONTRACTS,
  });

  function closeForm() {
    allowExit();
    showToast(t('common.saved'));
    navigation.goBack();
  }

  async function submitProfile(content: ProfileContent) {
    if (await requireAccount({ needsPhone: true })) {
      save.mutate(content, { onSuccess: closeForm });
    }
  }

  return (
    <FormScreen
      title={t('matrimony.form.title')}
      offlineReason={t('matrimony.offline')}
      submitLabel={t('common.save')}
      disabledReason={
        hasUnfinishedUpload ? t('matrimony.form.unfinishedUpload') : undefined
      }
      formState={formState}
      mutation={save}
      onSubmit={handleSubmit(submitProfile)}
    >
      <ProfileFields
        control={control}
        onUnfinishedUploadChange={setHasUnfinishedUpload}
      />
    </FormScreen>
  );
}

export function MatrimonyFormScreen() {
  const { t } = useFormatter();
  return (
    <OwnProfileLoader
      state={useOwnDocument(subscribeToMatrimonyProfile)}
      title={t('matrimony.form.title')}
      icon="heart"
      message={t('matrimony.intro.message')}
    >
      {(user, profile) => <MatrimonyForm user={user} profile={profile} />}
    </OwnProfileLoader>
  );
}
