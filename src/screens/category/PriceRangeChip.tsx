import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import type { ListingFilter } from '../../domain/listingIndex/filters';
import { optionalAmountSchema } from '../../domain/listings/attributes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import { formatPriceRange } from '../common/listingText';

const priceRangeSchema = z
  .object({
    minPriceBDT: optionalAmountSchema,
    maxPriceBDT: optionalAmountSchema,
  })
  .refine(
    range => (range.minPriceBDT ?? 0) <= (range.maxPriceBDT ?? Infinity),
    {
      path: ['maxPriceBDT'],
      params: { messageKey: 'category.priceOrderError' },
    },
  );

type PriceRange = Pick<ListingFilter, 'minPriceBDT' | 'maxPriceBDT'>;

interface PriceRangeProps {
  range: PriceRange;
  onChange(range: PriceRange): void;
}

function PriceRangeSheet({
  range,
  onChange,
  onClose,
}: PriceRangeProps & { onClose(): void }) {
  const { t } = useFormatter();
  const { control, handleSubmit } = useSchemaForm(priceRangeSchema, range);

  function applyRange(newRange: PriceRange) {
    onChange(newRange);
    onClose();
  }

  return (
    <Sheet title={t('category.price')} onClose={onClose}>
      <TextField
        control={control}
        name="minPriceBDT"
        label={t('category.minPrice')}
        prefix="৳"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="maxPriceBDT"
        label={t('category.maxPrice')}
        prefix="৳"
        inputMode="numeric"
      />
      <Row>
        <Button
          label={t('common.clear')}
          variant="secondary"
          onPress={() => applyRange({ minPriceBDT: null, maxPriceBDT: null })}
        />
        <Button
          label={t('category.applyPrice')}
          fill
          onPress={handleSubmit(applyRange)}
        />
      </Row>
    </Sheet>
  );
}

export function PriceRangeChip({ range, onChange }: PriceRangeProps) {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const rangeText = formatPriceRange(
    range.minPriceBDT,
    range.maxPriceBDT,
    formatter,
  );
  return (
    <>
      <Chip
        type="menu"
        label={rangeText ?? formatter.t('category.price')}
        isSelected={!!rangeText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PriceRangeSheet
          range={range}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
