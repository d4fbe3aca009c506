import { useFieldArray } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { BilingualField } from '../../../components/form/BilingualField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { guideSchema, MAX_STEP_COUNT } from '../../../domain/guides/guide';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { createEditorScreen } from '../../editors/createEditorScreen';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';

const EMPTY_STEP = { text: '', textEn: '' };

function GuideForm({ target }: { target: EditTarget<'guides'> }) {
  const { t, formatName } = useFormatter();
  const categories = useReferenceData('categories').data ?? [];
  const guides = useReferenceData('guides').data ?? [];
  const nextSort = Math.max(0, ...guides.map(guide => guide.sort)) + 1;
  const form = useSchemaForm(
    guideSchema,
    target.record ?? {
      id: target.id,
      categoryId: '',
      name: '',
      nameEn: '',
      steps: [EMPTY_STEP],
      office: '',
      officeEn: '',
      url: '',
      sort: nextSort,
    },
  );
  const { control } = form;
  const steps = useFieldArray({ control, name: 'steps' });

  return (
    <RecordForm target={target} form={form}>
      <BilingualField
        control={control}
        name="name"
        englishName="nameEn"
        label={t('content.name')}
      />
      <SelectField
        control={control}
        name="categoryId"
        label={t('content.guides.category')}
        options={categories.map(category => ({
          value: category.id,
          label: formatName(category),
          aliases: [category.name, category.nameEn],
        }))}
      />
      {steps.fields.map((step, index) => (
        <Card key={step.id}>
          <BilingualField
            control={control}
            name={`steps.${index}.text`}
            englishName={`steps.${index}.textEn`}
            label={t('content.guides.step', { position: index + 1 })}
            multiline
          />
          {steps.fields.length > 1 && (
            <Button
              variant="dangerLink"
              isCompact
              label={t('content.guides.removeStep', { position: index + 1 })}
              onPress={() => steps.remove(index)}
            />
          )}
        </Card>
      ))}
      {steps.fields.length < MAX_STEP_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('content.guides.addStep')}
          onPress={() => steps.append(EMPTY_STEP)}
        />
      )}
      <BilingualField
        control={control}
        name="office"
        englishName="officeEn"
        label={t('content.guides.office')}
        isOptional
      />
      <TextField
        control={control}
        name="url"
        label={t('content.guides.website')}
        isOptional
        inputMode="url"
        autoCapitalize="none"
        placeholder="https://"
      />
    </RecordForm>
  );
}

export const GuideEditorScreen = createEditorScreen('guides', GuideForm, t => ({
  add: t('content.guides.add'),
  edit: t('content.guides.edit'),
}));
