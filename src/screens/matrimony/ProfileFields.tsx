import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateTimeFields';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import type { ProfileContent } from '../../domain/matrimony/profile';
import { getDateParts, getDhakaDate } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaField } from '../common/AreaField';
import { PhotosField } from '../common/PhotosField';
import { useProfileOptions } from './useProfileOptions';

/** The empty birth date picker opens this many years ago. */
const INITIAL_PICKER_AGE = 25;

interface ProfileFieldsProps {
  control: Control<ProfileContent, unknown, ProfileContent>;
  onUnfinishedUploadChange(hasUnfinishedUpload: boolean): void;
}

export function ProfileFields({
  control,
  onUnfinishedUploadChange,
}: ProfileFieldsProps) {
  const { t } = useFormatter();
  const today = getDhakaDate(useNow());
  const { genders, religions, educationLevels } = useProfileOptions();
  const hasPhoto = useWatch({ control, name: 'photoIds' }).length > 0;
  return (
    <>
      <ChoiceField
        control={control}
        name="gender"
        label={t('matrimony.form.gender')}
        options={genders}
      />
      <TextField
        control={control}
        name="displayName"
        label={t('matrimony.form.displayName')}
        hint={t('matrimony.form.displayNameHint')}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('matrimony.form.birthDate')}
        hint={t('matrimony.form.birthDateHint')}
        initialDate={`${getDateParts(today).year - INITIAL_PICKER_AGE}-01-01`}
        maxDate={today}
      />
      <SelectField
        control={control}
        name="religion"
        label={t('matrimony.fields.religion')}
        icon="book-outline"
        options={religions}
      />
      <SelectField
        control={control}
        name="education"
        label={t('matrimony.fields.education')}
        icon="school-outline"
        options={educationLevels}
      />
      <AreaField control={control} name="area" />
      <TextField
        control={control}
        name="about"
        label={t('matrimony.form.about')}
        hint={t('matrimony.form.aboutHint')}
        isOptional
        multiline
      />
      <PhotosField
        control={control}
        name="photoIds"
        label={t('matrimony.form.photo')}
        isOptional
        maxCount={1}
        onUnfinishedChange={onUnfinishedUploadChange}
      />
      {hasPhoto && (
        <SwitchField
          control={control}
          name="isPhotoPublic"
          label={t('matrimony.form.isPhotoPublic')}
          hint={t('matrimony.form.isPhotoPublicHint')}
        />
      )}
      <SwitchField
        control={control}
        name="visible"
        label={t('matrimony.form.visible')}
        hint={t('matrimony.form.visibleHint')}
      />
    </>
  );
}
