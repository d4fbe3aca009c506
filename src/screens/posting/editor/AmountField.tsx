import { useWatch } from 'react-hook-form';
import type { ControlledFieldProps } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import type { ListingContent } from '../../../domain/listings/listing';
import { splitAmount } from '../../../domain/posting/amountParts';
import type { ListingFormValues } from '../../../domain/posting/formValues';
import { parseNumber } from '../../../domain/text/digits';
import { useFormatter } from '../../../i18n/useFormatter';

/** An amount of taka, repeated in words so that a missing or extra zero is noticed. */
export function AmountField(
  props: ControlledFieldProps<ListingFormValues, ListingContent>,
) {
  const { t } = useFormatter();
  const text = useWatch({ control: props.control, name: props.name });
  const amount = splitAmount(parseNumber(String(text)) ?? 0)
    .map(({ unit, value }) => t(`posting.amount.${unit}`, { value }))
    .join(' ');
  return (
    <TextField
      {...props}
      prefix="৳"
      keyboardType="number-pad"
      hint={amount && t('posting.amount.total', { amount })}
    />
  );
}
