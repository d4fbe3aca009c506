import { useFormContext } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { Profile } from '../../domain/accounts/forms';
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useFormatter } from '../../i18n/useFormatter';

/** The name and area fields of the enclosing `FormProvider`. */
export function ProfileFields() {
  const { t } = useFormatter();
  const { control } = useFormContext<Profile>();
  const areaOptions = useAreaOptions();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('accounts.profile.name')}
        hint={t('accounts.profile.nameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <SelectField
        control={control}
        name="area"
        label={t('common.area')}
        icon="location-outline"
        options={areaOptions}
      />
    </>
  );
}
