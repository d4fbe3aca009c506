import { useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface MenuChipProps<Value> {
  /** The sheet's title, and the chip's text while `value` is null. */
  label: string;
  /** The text of the option that sets `value` to null. */
  clearLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** An optional filter with several possible values. */
export function MenuChip<Value>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        type="menu"
        label={selectedOption?.label ?? label}
        isSelected={!!selectedOption}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: clearLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
