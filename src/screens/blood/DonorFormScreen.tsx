import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateTimeFields';
import { SwitchField } from '../../components/form/SwitchField';
import type { User } from '../../domain/accounts/user';
import {
  createDonorFormSchema,
  donorProfileSchema,
  type DonorProfile,
} from '../../domain/blood/donor';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useOwnDocument } from '../../hooks/useOwnDocument';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  saveDonorProfile,
  subscribeToDonorProfile,
} from '../../services/blood';
import { AreaField } from '../common/AreaField';
import { FormScreen } from '../common/FormScreen';
import { OwnProfileLoader } from '../common/OwnProfileLoader';
import { BloodGroupField } from './BloodGroupGrid';
import { useDonorMutation } from './useDonorMutation';

function DonorForm({
  user,
  profile,
}: {
  user: User;
  profile: DonorProfile | null;
}) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const requireAccount = useRequireAccount();
  const { showToast } = useDialogs();
  const { control, handleSubmit, formState } = useSchemaForm(
    createDonorFormSchema(now),
    {
      bloodGroup: profile?.bloodGroup,
      area: profile?.area ?? user.area,
      lastDonatedAt: profile?.lastDonatedAt
        ? getDhakaDate(profile.lastDonatedAt)
        : null,
      allowedCallers: profile?.allowedCallers,
      acceptsSms: profile?.acceptsSms ?? false,
      available: profile?.available ?? true,
    },
  );
  const { allowExit } = useDiscardGuard(formState.isDirty);
  const save = useDonorMutation(saveDonorProfile);

  function closeForm() {
    allowExit();
    showToast(t('common.saved'));
    navigation.goBack();
  }

  async function submitProfile(fields: Omit<DonorProfile, 'userId'>) {
    if (await requireAccount({ needsPhone: true })) {
      save.mutate({ ...fields, userId: user.id }, { onSuccess: closeForm });
    }
  }

  return (
    <FormScreen
      title={t('blood.profile.title')}
      offlineReason={t('blood.offline')}
      submitLabel={t('common.save')}
      formState={formState}
      mutation={save}
      onSubmit={handleSubmit(submitProfile)}
    >
      <BloodGroupField
        control={control}
        name="bloodGroup"
        label={t('blood.profile.bloodGroup')}
      />
      <AreaField control={control} name="area" />
      <DateField
        control={control}
        name="lastDonatedAt"
        label={t('blood.profile.lastDonation')}
        hint={t('blood.profile.lastDonationHint')}
        maxDate={getDhakaDate(now)}
        isOptional
      />
      <ChoiceField
        control={control}
        name="allowedCallers"
        label={t('blood.profile.allowedCallers')}
        hint={t('blood.profile.allowedCallersHint')}
        options={donorProfileSchema.shape.allowedCallers.options.map(value => ({
          value,
          label: t(`blood.profile.callers.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="acceptsSms"
        label={t('blood.profile.acceptsSms')}
        hint={t('blood.profile.acceptsSmsHint')}
      />
      <SwitchField
        control={control}
        name="available"
        label={t('blood.profile.available')}
        hint={t('blood.profile.availableHint')}
      />
    </FormScreen>
  );
}

export function DonorFormScreen() {
  const { t } = useFormatter();
  return (
    <OwnProfileLoader
      state={useOwnDocument(subscribeToDonorProfile)}
      title={t('blood.profile.title')}
      icon="water"
      message={t('blood.intro.message')}
    >
      {(user, profile) => <DonorForm user={user} profile={profile} />}
    </OwnProfileLoader>
  );
}
