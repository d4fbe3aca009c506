const AMOUNT_UNITS = [
  { unit: 'crore', size: 10_000_000 },
  { unit: 'lakh', size: 100_000 },
  { unit: 'thousand', size: 1000 },
  { unit: 'one', size: 1 },
] as const;

/** Splits a whole amount into its non-zero parts: 1250000 is 12 lakh and 50 thousand. */
export function splitAmount(amount: number) {
  let remainder = amount;
  return AMOUNT_UNITS.flatMap(({ unit, size }) => {
    const value = Math.floor(remainder / size);
    remainder %= size;
    return value > 0 ? { unit, value } : [];
  });
}
