import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import type { ListingKind } from '../../../domain/categories/category';
import { PRICE_UNITS } from '../../../domain/listings/listing';
import { getDefaultPriceUnit } from '../../../domain/posting/categoryDefaults';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountField } from './AmountField';
import type { ListingForm } from './types';

export function PriceFields({
  form: { control, setValue },
  kind,
}: {
  form: ListingForm;
  kind: ListingKind;
}) {
  const { t } = useFormatter();
  const [priceBDT, priceUnit, attrsOfferType] = useWatch({
    control,
    name: ['priceBDT', 'priceUnit', 'attrs.offerType'],
  });
  const offerType = kind === 'property' ? attrsOfferType : null;
  const isUnitImplied =
    priceUnit === 'fixed' && (kind === 'doctor' || offerType === 'sale');

  const previousOfferType = useRef(offerType);
  useEffect(() => {
    if (offerType !== previousOfferType.current) {
      previousOfferType.current = offerType;
      setValue(
        'priceUnit',
        getDefaultPriceUnit({ kind, attrs: { offerType } }),
      );
    }
  }, [kind, offerType, setValue]);

  return (
    <>
      <AmountField
        control={control}
        name="priceBDT"
        label={t(
          offerType === 'rent' ? 'listing.rent' : `listing.priceLabels.${kind}`,
        )}
        isOptional
      />
      {priceBDT !== '' && !isUnitImplied && (
        <ChoiceField
          control={control}
          name="priceUnit"
          label={t('posting.fields.priceUnit')}
          options={PRICE_UNITS.map(value => ({
            value,
            label: t(`posting.priceUnits.${value}`),
          }))}
        />
      )}
    </>
  );
}
