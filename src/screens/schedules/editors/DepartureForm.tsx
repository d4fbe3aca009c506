import { BilingualField } from '../../../components/form/BilingualField';
import { TextField } from '../../../components/form/TextField';
import { Divider } from '../../../components/Layout';
import { LinkCard } from '../../../components/LinkCard';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  deleteDepartureContract,
  saveDepartureContract,
} from '../../../domain/schedules/contracts';
import {
  departureFormSchema,
  type DepartureFormValues,
} from '../../../domain/schedules/departureForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { invokeCallable } from '../../../services/callables';
import { WeekdaysField } from '../../common/WeekdaysField';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';
import { FareFields } from './FareFields';
import { RouteStopFields } from './RouteStopFields';
import { useDepartureEdit } from './useDepartureEdit';

interface DepartureFormProps {
  target: EditTarget<'departures'>;
  defaultValues: DepartureFormValues;
  /** The name of the account that is assigned now. */
  managerName?: string;
}

export function DepartureForm({
  target,
  defaultValues,
  managerName,
}: DepartureFormProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { clients } = useRuntime();
  const form = useSchemaForm(departureFormSchema, defaultValues);
  const { applyEdit, cancellationSheet } = useDepartureEdit(form);
  const { control } = form;

  return (
    <RecordForm
      target={target}
      form={form}
      deleteMessage={t('schedules.departures.deleteMessage')}
      onSave={values =>
        applyEdit('save', cancellation =>
          invokeCallable(clients, saveDepartureContract, {
            ...values,
            cancellation,
          }),
        )
      }
      onDelete={() =>
        applyEdit('delete', cancellation =>
          invokeCallable(clients, deleteDepartureContract, {
            id: target.id,
            cancellation,
          }),
        )
      }
    >
      <BilingualField
        control={control}
        name="operator"
        englishName="operatorEn"
        label={t('schedules.form.operator')}
        hint={t('schedules.form.operatorHint')}
      />
      <BilingualField
        control={control}
        name="routeName"
        englishName="routeNameEn"
        label={t('schedules.form.routeName')}
      />
      <Divider />
      <RouteStopFields control={control} mode={defaultValues.mode} />
      <WeekdaysField
        control={control}
        name="daysOfWeek"
        label={t('schedules.runningDays')}
        hint={t('schedules.form.daysHint')}
      />
      <Divider />
      <FareFields control={control} />
      <Divider />
      <SectionHeader title={t('schedules.form.booking')} />
      <TextField
        control={control}
        name="seatsTotal"
        label={t('schedules.form.seatsTotal')}
        hint={t('schedules.form.seatsTotalHint')}
        keyboardType="number-pad"
        isOptional
      />
      <TextField
        control={control}
        name="counterPhone"
        label={t('schedules.counterPhone')}
        icon="call-outline"
        keyboardType="phone-pad"
        isOptional
      />
      <TextField
        control={control}
        name="managerPhone"
        label={t('schedules.form.managerPhone')}
        hint={
          managerName
            ? t('schedules.form.currentManager', { name: managerName })
            : t('schedules.form.managerHint')
        }
        icon="person-outline"
        keyboardType="phone-pad"
        isOptional
      />
      {target.record && (
        <LinkCard
          icon="mdi:calendar-remove"
          tone="red"
          title={t('bookings.closedDates.title')}
          subtitle={t('schedules.form.closedDatesHint')}
          onPress={() =>
            navigation.navigate('ClosedDates', { departureId: target.id })
          }
        />
      )}
      {cancellationSheet}
    </RecordForm>
  );
}
