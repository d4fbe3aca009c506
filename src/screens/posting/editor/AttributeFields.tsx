import { useWatch } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField, TimeField } from '../../../components/form/DateTimeFields';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import type { ListingKind } from '../../../domain/categories/category';
import { attributeSchemas } from '../../../domain/listings/attributes';
import { getInapplicableAttributes } from '../../../domain/posting/formValues';
import { getDhakaDate } from '../../../domain/time/dhakaTime';
import { useAreaOptions } from '../../../hooks/useAreaOptions';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountField } from './AmountField';
import { ATTRIBUTE_INPUTS, type AttributeName } from './attributeInputs';
import type { ListingControl } from './types';

const TEXT_INPUT_PROPS = {
  line: {},
  paragraph: { multiline: true },
  count: { keyboardType: 'number-pad' },
  measure: { keyboardType: 'decimal-pad' },
} as const;

function AttributeField({
  control,
  name,
}: {
  control: ListingControl;
  name: AttributeName;
}) {
  const { t } = useFormatter();
  const areaOptions = useAreaOptions();
  const now = useNow();
  const input = ATTRIBUTE_INPUTS[name];
  const props = {
    control,
    name: `attrs.${name}` as const,
    label: t(`listing.fields.${name}`),
    isOptional: true,
  };

  switch (input.type) {
    case 'choice': {
      const labels: Record<string, string> = t(`listing.${input.optionsKey}`, {
        returnObjects: true,
      });
      return (
        <ChoiceField
          {...props}
          options={Object.entries(labels).map(([value, label]) => ({
            value,
            label,
          }))}
          isMultiple={input.isMultiple}
          isOptional={input.isOptional}
        />
      );
    }
    case 'areas':
      return <ChoiceField {...props} options={areaOptions} isMultiple />;
    case 'switch':
      return <SwitchField {...props} />;
    case 'date':
      return <DateField {...props} minDate={getDhakaDate(now)} />;
    case 'time':
      return <TimeField {...props} />;
    case 'amount':
      return <AmountField {...props} />;
    default: {
      const examples: Partial<Record<AttributeName, string>> = t(
        'posting.attributeExamples',
        { returnObjects: true },
      );
      return (
        <TextField
          {...props}
          {...TEXT_INPUT_PROPS[input.type]}
          placeholder={examples[name]}
          trailing={
            name === 'experienceYears' ? (
              <AppText color="textSecondary">
                {t('posting.fields.years')}
              </AppText>
            ) : undefined
          }
        />
      );
    }
  }
}

export function AttributeFields({
  control,
  kind,
}: {
  control: ListingControl;
  kind: ListingKind;
}) {
  const inapplicableNames = useWatch({
    control,
    name: 'attrs',
    compute: getInapplicableAttributes,
  });
  const names = Object.keys(attributeSchemas[kind].shape) as AttributeName[];
  return names
    .filter(name => !inapplicableNames.includes(name))
    .map(name => <AttributeField key={name} control={control} name={name} />);
}
