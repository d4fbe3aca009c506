import { useFormContext } from 'react-hook-form';
import { TextField } from '../../components/form/TextField';
import type { Profile } from '../../domain/accounts/forms';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaField } from '../common/AreaField';

/** The name and area fields of the enclosing `FormProvider`. */
export function ProfileFields() {
  const { t } = useFormatter();
  const { control } = useFormContext<Profile>();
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
      <AreaField control={control} name="area" />
    </>
  );
}
