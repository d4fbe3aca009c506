import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { BilingualField } from '../../../components/form/BilingualField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import {
  CATEGORY_TONES,
  LISTING_KINDS,
} from '../../../domain/categories/category';
import { getChildCategories } from '../../../domain/categories/categoryTree';
import {
  categoryFormSchema,
  createBlankCategory,
} from '../../../domain/moderation/categoryForm';
import {
  getCategoryAppearance,
  useCategory,
  useReferenceData,
} from '../../../hooks/useDirectory';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { createEditorScreen } from '../../editors/createEditorScreen';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';
import { IconPicker } from './IconPicker';

function CategoryForm({ target }: { target: EditTarget<'categories'> }) {
  const { t, formatName, formatDigits } = useFormatter();
  const categories = useReferenceData('categories').data ?? [];
  const category = target.record ?? createBlankCategory(target.id, categories);
  const form = useSchemaForm(categoryFormSchema, {
    ...category,
    sort: formatDigits(category.sort),
    synonyms: category.synonyms.join(', '),
  });
  const { control, setValue } = form;
  const iconField = useController({ control, name: 'icon' }).field;
  const selectedTone = useWatch({ control, name: 'tone' });
  const parentOptions = getChildCategories(categories, null)
    .filter(parent => parent.id !== target.id)
    .map(parent => ({
      value: parent.id,
      label: formatName(parent),
      icon: getCategoryAppearance(parent).icon,
      aliases: [parent.name, parent.nameEn],
    }));

  const parentKind = useCategory(useWatch({ control, name: 'parentId' }))?.kind;
  const isNew = target.record === null;

  // A kind cannot change once there are listings, so a new child starts with its parent's.
  useEffect(() => {
    if (isNew && parentKind) {
      setValue('kind', parentKind);
    }
  }, [isNew, parentKind, setValue]);

  return (
    <RecordForm
      target={target}
      form={form}
      deleteMessage={t('moderation.categories.deleteMessage')}
    >
      <BilingualField
        control={control}
        name="name"
        englishName="nameEn"
        label={t('moderation.categories.name')}
      />
      <SelectField
        control={control}
        name="parentId"
        label={t('moderation.categories.parent')}
        options={[
          { value: null, label: t('moderation.categories.noParent') },
          ...parentOptions,
        ]}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('moderation.categories.kind')}
        hint={t('moderation.categories.kindHint')}
        options={LISTING_KINDS.map(kind => ({
          value: kind,
          label: t(`moderation.categories.kinds.${kind}`),
        }))}
      />
      <IconPicker
        icon={iconField.value}
        tone={selectedTone}
        onChange={iconField.onChange}
      />
      <ChoiceField
        control={control}
        name="tone"
        label={t('moderation.categories.tone')}
        options={CATEGORY_TONES.map(tone => ({
          value: tone,
          label: t(`moderation.categories.tones.${tone}`),
        }))}
      />
      <TextField
        control={control}
        name="sort"
        label={t('moderation.categories.sort')}
        hint={t('moderation.categories.sortHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="synonyms"
        label={t('moderation.categories.synonyms')}
        hint={t('moderation.categories.synonymsHint')}
        isOptional
        multiline
      />
    </RecordForm>
  );
}

export const CategoryEditorScreen = createEditorScreen(
  'categories',
  CategoryForm,
  t => ({
    add: t('moderation.categories.add'),
    edit: t('moderation.categories.edit'),
  }),
);
