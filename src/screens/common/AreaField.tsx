import type { FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useFormatter } from '../../i18n/useFormatter';

export function AreaField<Values extends FieldValues, Output>(
  props: Omit<ControlledFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useFormatter();
  return (
    <SelectField
      {...props}
      label={t('common.area')}
      icon="location-outline"
      options={useAreaOptions()}
    />
  );
}
