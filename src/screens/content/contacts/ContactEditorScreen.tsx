import { useController } from 'react-hook-form';
import { BilingualField } from '../../../components/form/BilingualField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchRow } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import {
  clearOutdatedConfirmation,
  CONTACT_TYPES,
  emergencyContactSchema,
} from '../../../domain/contacts/emergencyContact';
import { useAreaOptions } from '../../../hooks/useAreaOptions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { PinField } from '../../common/PinField';
import { createEditorScreen } from '../../editors/createEditorScreen';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';
import { describeConfirmation } from './describeConfirmation';

function ContactForm({ target }: { target: EditTarget<'emergencyContacts'> }) {
  const formatter = useFormatter();
  const { t, formatPhone } = formatter;
  const { clock } = usePlatformAdapters();
  const { id, record } = target;
  const form = useSchemaForm(
    emergencyContactSchema.transform(contact =>
      clearOutdatedConfirmation(contact, record),
    ),
    record
      ? { ...record, phone: formatPhone(record.phone) }
      : {
          id,
          type: undefined,
          name: '',
          nameEn: '',
          phone: '',
          area: null,
          lat: null,
          lng: null,
          confirmedAt: null,
        },
  );
  const { control } = form;
  const confirmedAt = useController({ control, name: 'confirmedAt' });
  const areaOptions = [
    { value: null, label: t('common.districtWide') },
    ...useAreaOptions(),
  ];

  return (
    <RecordForm target={target} form={form}>
      <ChoiceField
        control={control}
        name="type"
        label={t('content.type')}
        options={CONTACT_TYPES.map(value => ({
          value,
          label: t(`emergency.types.${value}`),
        }))}
      />
      <BilingualField
        control={control}
        name="name"
        englishName="nameEn"
        label={t('content.name')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('content.contacts.phone')}
        hint={t('content.contacts.phoneHint')}
        icon="call-outline"
        inputMode="tel"
      />
      <SwitchRow
        label={t('content.contacts.confirmToday')}
        hint={record ? describeConfirmation(record, formatter) : undefined}
        value={confirmedAt.fieldState.isDirty}
        onChange={isConfirmed =>
          confirmedAt.field.onChange(
            isConfirmed ? clock.now() : (record?.confirmedAt ?? null),
          )
        }
      />
      <SelectField
        control={control}
        name="area"
        label={t('common.area')}
        options={areaOptions}
      />
      <PinField
        control={control}
        label={t('content.pin')}
        isOptional
        areaId={form.watch('area')}
      />
    </RecordForm>
  );
}

export const ContactEditorScreen = createEditorScreen(
  'emergencyContacts',
  ContactForm,
  t => ({ add: t('content.contacts.add'), edit: t('content.contacts.edit') }),
);
