import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { SectionHeader } from '../../../components/SectionHeader';
import type {
  DepartureFormOutput,
  DepartureFormValues,
} from '../../../domain/schedules/departureForm';
import { MAX_FARE_CLASS_COUNT } from '../../../domain/schedules/schedule';
import { useFormatter } from '../../../i18n/useFormatter';

interface FareFieldsProps {
  control: Control<DepartureFormValues, unknown, DepartureFormOutput>;
}

export function FareFields({ control }: FareFieldsProps) {
  const { t } = useFormatter();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'fareClasses',
  });
  const lowestFare = useWatch({ control, name: 'fareBDT' });

  function addFareClass() {
    append({
      name: '',
      nameEn: '',
      fareBDT: fields.length === 0 ? lowestFare : '',
    });
  }

  return (
    <>
      <SectionHeader title={t('schedules.form.fares')} />
      <TextField
        control={control}
        name="fareBDT"
        label={t('schedules.form.fare')}
        hint={t('schedules.form.fareHint')}
        prefix="৳"
        keyboardType="number-pad"
      />
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Card key={id}>
            <TextField
              control={control}
              name={`fareClasses.${index}.name`}
              label={t('schedules.form.className', { position })}
            />
            <TextField
              control={control}
              name={`fareClasses.${index}.nameEn`}
              label={t('schedules.form.classNameEn', { position })}
              isOptional
            />
            <TextField
              control={control}
              name={`fareClasses.${index}.fareBDT`}
              label={t('schedules.form.classFare', { position })}
              prefix="৳"
              keyboardType="number-pad"
            />
            <Button
              label={t('schedules.form.removeClass', { position })}
              variant="dangerLink"
              isCompact
              onPress={() => remove(index)}
            />
          </Card>
        );
      })}
      {fields.length < MAX_FARE_CLASS_COUNT && (
        <Button
          label={t('schedules.form.addClass')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={addFareClass}
        />
      )}
    </>
  );
}
