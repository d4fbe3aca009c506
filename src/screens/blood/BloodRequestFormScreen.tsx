import { DateField, TimeField } from '../../components/form/DateTimeFields';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import {
  createBloodRequestFormSchema,
  getLatestNeededDate,
  type BloodRequestContent,
} from '../../domain/blood/bloodRequest';
import {
  createBloodRequestContract,
  listBloodRequestsContract,
} from '../../domain/blood/contracts';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCurrentAreaId } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useRequestId } from '../../hooks/useRequestId';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { AreaField } from '../common/AreaField';
import { FormScreen } from '../common/FormScreen';
import { BloodGroupField } from './BloodGroupGrid';

export function BloodRequestFormScreen({
  route,
  navigation,
}: ScreenProps<'BloodRequestForm'>) {
  const { t } = useFormatter();
  const now = useNow();
  const { user } = useSession();
  const idempotencyKey = useRequestId();
  const requireAccount = useRequireAccount();
  const { showToast } = useDialogs();
  const { control, handleSubmit, formState } = useSchemaForm(
    createBloodRequestFormSchema(now),
    {
      bloodGroup: route.params?.bloodGroup,
      units: '',
      hospital: '',
      area: useCurrentAreaId() ?? user?.area,
      neededDate: getDhakaDate(now),
      neededTime: '',
    },
  );
  const { allowExit } = useDiscardGuard(formState.isDirty);
  const creation = useCallableMutation(createBloodRequestContract, {
    invalidates: [listBloodRequestsContract],
  });

  function showRequest({ requestId }: { requestId: string }) {
    allowExit();
    showToast(t('blood.form.posted'));
    navigation.replace('BloodRequest', { requestId });
  }

  async function submitRequest(content: BloodRequestContent) {
    if (await requireAccount({ needsPhone: true })) {
      creation.mutate({ idempotencyKey, content }, { onSuccess: showRequest });
    }
  }

  return (
    <FormScreen
      title={t('blood.form.title')}
      offlineReason={t('blood.offline')}
      submitLabel={t('blood.form.submit')}
      formState={formState}
      mutation={creation}
      onSubmit={handleSubmit(submitRequest)}
    >
      <BloodGroupField
        control={control}
        name="bloodGroup"
        label={t('blood.form.bloodGroup')}
      />
      <TextField
        control={control}
        name="units"
        label={t('blood.form.units')}
        icon="water-outline"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="hospital"
        label={t('blood.form.hospital')}
        icon="business-outline"
      />
      <AreaField control={control} name="area" />
      <DateField
        control={control}
        name="neededDate"
        label={t('blood.form.neededDate')}
        minDate={getDhakaDate(now)}
        maxDate={getLatestNeededDate(now)}
      />
      <TimeField
        control={control}
        name="neededTime"
        label={t('blood.form.neededTime')}
      />
      <Notice icon="lock-closed-outline" message={t('blood.form.privacy')} />
    </FormScreen>
  );
}
