import { BilingualField } from '../../../components/form/BilingualField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import {
  stopSchema,
  type TransportMode,
} from '../../../domain/schedules/schedule';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { PinField } from '../../common/PinField';
import { RecordForm } from '../../editors/RecordForm';
import { RecordLoader, type EditTarget } from '../../editors/RecordLoader';
import { DEFAULT_MODE, useModeOptions } from '../ModeTabs';

function StopForm({
  target,
  mode,
}: {
  target: EditTarget<'stops'>;
  mode: TransportMode;
}) {
  const { t } = useFormatter();
  const modeOptions = useModeOptions();
  const form = useSchemaForm(
    stopSchema,
    target.record ?? {
      id: target.id,
      name: '',
      nameEn: '',
      mode,
      lat: null,
      lng: null,
    },
  );
  const { control } = form;
  return (
    <RecordForm
      target={target}
      form={form}
      deleteMessage={t('schedules.stops.deleteMessage')}
    >
      <BilingualField
        control={control}
        name="name"
        englishName="nameEn"
        label={t('schedules.stops.name')}
      />
      <ChoiceField
        control={control}
        name="mode"
        label={t('schedules.stops.mode')}
        options={modeOptions}
      />
      <PinField control={control} label={t('schedules.stops.pin')} isOptional />
    </RecordForm>
  );
}

export function EditStopScreen({ route }: ScreenProps<'EditStop'>) {
  const { t } = useFormatter();
  const { stopId, mode = DEFAULT_MODE } = route.params ?? {};
  return (
    <RecordLoader
      collection="stops"
      recordId={stopId}
      title={t(stopId ? 'schedules.stops.edit' : 'schedules.stops.new')}
    >
      {target => <StopForm target={target} mode={mode} />}
    </RecordLoader>
  );
}
