import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { MIN_AGE } from '../../domain/matrimony/age';
import {
  ageRangeSchema,
  EMPTY_FILTER,
  type MemberFilter,
} from '../../domain/matrimony/memberFilter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';

type AgeRange = MemberFilter['ageRange'];

interface AgeRangeProps {
  value: AgeRange;
  onChange(ageRange: AgeRange): void;
}

function AgeRangeForm({ value, onChange }: AgeRangeProps) {
  const { t } = useFormatter();
  const { control, handleSubmit } = useSchemaForm(ageRangeSchema, value);
  return (
    <>
      <Row gap="md" align="flex-start">
        {(['min', 'max'] as const).map(name => (
          <Column key={name} fill>
            <TextField
              control={control}
              name={name}
              label={t(`matrimony.filters.${name}Age`)}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <Button
        label={t('matrimony.filters.apply')}
        onPress={handleSubmit(onChange)}
      />
      <Button
        label={t('matrimony.filters.anyAge')}
        variant="secondary"
        onPress={() => onChange(EMPTY_FILTER.ageRange)}
      />
    </>
  );
}

export function AgeRangeChip({ value, onChange }: AgeRangeProps) {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isLimited = value.min !== null || value.max !== null;
  const min = value.min ?? MIN_AGE;
  const rangeText =
    value.max === null
      ? t('matrimony.filters.ageFrom', { min })
      : t('matrimony.filters.ageRange', { min, max: value.max });

  function applyRange(ageRange: AgeRange) {
    setIsOpen(false);
    onChange(ageRange);
  }

  return (
    <>
      <Chip
        type="menu"
        label={isLimited ? rangeText : t('matrimony.fields.age')}
        isSelected={isLimited}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('matrimony.fields.age')}
          onClose={() => setIsOpen(false)}
        >
          <AgeRangeForm value={value} onChange={applyRange} />
        </Sheet>
      )}
    </>
  );
}
