import { BilingualField } from '../../../components/form/BilingualField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField, TimeField } from '../../../components/form/DateTimeFields';
import { TextField } from '../../../components/form/TextField';
import { EVENT_TYPES, eventSchema } from '../../../domain/events/event';
import {
  clockTimeSchema,
  getDhakaDate,
  getDhakaTime,
  isoDateSchema,
  toTimestamp,
} from '../../../domain/time/dhakaTime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { createEditorScreen } from '../../editors/createEditorScreen';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';

const eventFormSchema = eventSchema
  .omit({ startsAt: true })
  .extend({ date: isoDateSchema, time: clockTimeSchema })
  .transform(({ date, time, ...event }) => ({
    ...event,
    startsAt: toTimestamp(date, time),
  }));

function EventForm({ target }: { target: EditTarget<'events'> }) {
  const { t } = useFormatter();
  const { id, record } = target;
  const form = useSchemaForm(
    eventFormSchema,
    record
      ? {
          ...record,
          date: getDhakaDate(record.startsAt),
          time: getDhakaTime(record.startsAt),
        }
      : {
          id,
          type: 'event',
          title: '',
          titleEn: '',
          venue: '',
          venueEn: '',
          date: '',
          time: '',
          details: '',
        },
  );
  const { control } = form;
  return (
    <RecordForm target={target} form={form}>
      <ChoiceField
        control={control}
        name="type"
        label={t('content.type')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`content.events.types.${value}`),
        }))}
      />
      <BilingualField
        control={control}
        name="title"
        englishName="titleEn"
        label={t('content.events.title')}
      />
      <DateField
        control={control}
        name="date"
        label={t('content.events.date')}
      />
      <TimeField
        control={control}
        name="time"
        label={t('content.events.time')}
      />
      <BilingualField
        control={control}
        name="venue"
        englishName="venueEn"
        label={t('content.events.venue')}
      />
      <TextField
        control={control}
        name="details"
        label={t('content.events.details')}
        isOptional
        multiline
      />
    </RecordForm>
  );
}

export const EventEditorScreen = createEditorScreen('events', EventForm, t => ({
  add: t('content.events.add'),
  edit: t('content.events.edit'),
}));
