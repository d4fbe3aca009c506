import { useState } from 'react';
import { Field } from '../../../components/form/Field';
import { PickerButton } from '../../../components/form/PickerButton';
import { TextField } from '../../../components/form/TextField';
import type { ListingKind } from '../../../domain/categories/category';
import {
  getCategoryAppearance,
  useCategory,
} from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { AttributeFields } from './AttributeFields';
import { HoursField } from './HoursField';
import { PriceFields } from './PriceFields';
import type { ListingForm } from './types';

const KINDS_WITHOUT_PRICE: ListingKind[] = ['place', 'contact', 'job'];
const KINDS_WITHOUT_HOURS: ListingKind[] = ['property', 'hotel', 'job'];

interface DetailsStepProps {
  form: ListingForm;
  isUnclaimed: boolean;
  onChangeCategory(): void;
}

export function DetailsStep({
  form,
  isUnclaimed,
  onChangeCategory,
}: DetailsStepProps) {
  const { t, formatName } = useFormatter();
  const { control } = form;
  const { categoryId, kind, priceBDT, hours } = form.getValues();
  const category = useCategory(categoryId);
  // A value from an import or from another category stays editable.
  const [hadPrice] = useState(priceBDT !== '');
  const [hadHours] = useState(hours.length > 0);

  return (
    <>
      <Field label={t('posting.fields.category')}>
        <PickerButton
          label={t('posting.fields.category')}
          valueText={category && formatName(category)}
          icon={getCategoryAppearance(category).icon}
          onPress={onChangeCategory}
        />
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('posting.fields.title')}
        hint={t('posting.fields.titleHint')}
      />
      <AttributeFields control={control} kind={kind} />
      {(hadPrice || !KINDS_WITHOUT_PRICE.includes(kind)) && (
        <PriceFields form={form} kind={kind} />
      )}
      <TextField
        control={control}
        name="phone"
        label={t('listing.fields.phone')}
        hint={t('posting.fields.phoneHint')}
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      {(hadHours || !KINDS_WITHOUT_HOURS.includes(kind)) && (
        <HoursField
          form={form}
          isDoctor={kind === 'doctor'}
          isOptional={kind !== 'doctor' || isUnclaimed}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('posting.fields.description')}
        placeholder={t(`posting.descriptionExamples.${kind}`)}
        isOptional
        multiline
      />
    </>
  );
}
