import { DateField, TimeField } from '../../components/form/DateTimeFields';
import { SelectField } from '../../components/form/SelectField';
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
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCurrentAreaId } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useRequestId } from '../../hooks/useRequestId';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { FormScreen } from '../common/FormScreen';
import { BloodGroupField } from './BloodGroupGrid';

export function BloodRequestFormScreen({
  route,
  navigation,
}: ScreenProps<'BloodRequestForm'>) {
  const { t } = useFormatter();
  const now = useNow();
  const areaOptions = useAreaOptions();
  const idempotencyKey = useRequestId();
  const requireAccount = useRequireAccount();
  const { showToast } = useDialogs();
  const { control, handleSubmit, formState } = useSchemaForm(
    createBloodRequestFormSchema(now),
    {
      bloodGroup: route.params?.bloodGroup,
      units: '',
      hospital: '',
      area: useCurrentAreaId() ?? undefined,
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
      <SelectField
        control={control}
        name="area"
        label={t('common.area')}
        icon="location-outline"
        options={areaOptions}
      />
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
