import { parseNumber, toAsciiDigits } from '../../../src/domain/text/digits';
import { CellError } from '../errors';

const MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  হাজার: 1e3,
  lakh: 1e5,
  lac: 1e5,
  লাখ: 1e5,
  লক্ষ: 1e5,
  crore: 1e7,
  কোটি: 1e7,
};

const TERM = `(\\d(?:[\\d,.]*\\d)?) ?(${Object.keys(MULTIPLIERS).join('|')})?`;
/** Terms that only spaces separate form one amount: `12 lakh 50 thousand`. */
const AMOUNT_PATTERN = new RegExp(`(?:${TERM} ?)+`, 'g');

function parseAmount(text: string): number {
  const terms = [
    ...text.replace(/(\d) (?=\d{3}\b)/g, '$1').matchAll(new RegExp(TERM, 'g')),
  ];
  const amount = terms.reduce(
    (sum, [, digits = '', unit = '']) =>
      sum + (parseNumber(digits) ?? NaN) * (MULTIPLIERS[unit] ?? 1),
    0,
  );
  const hasUnitlessTerm = terms.slice(0, -1).some(([, , unit]) => !unit);
  // 1.500 is 1500 in some locales and 1.5 in others.
  if (Number.isNaN(amount) || hasUnitlessTerm || /\.\d{3} ?$/.test(text)) {
    throw new CellError(
      `has the ambiguous number "${text.trim()}"; write whole taka, such as 1500 or 1,500`,
    );
  }
  return Number(amount.toFixed(2));
}

/** Returns every amount of taka in a cell, in order. */
export function parseAmounts(text: string): number[] {
  const asciiText = toAsciiDigits(text).toLowerCase();
  if (/^[-−(]\s*\d/.test(asciiText)) {
    throw new CellError('is negative');
  }
  if (/[$€£₹]|usd|ডলার/.test(asciiText)) {
    throw new CellError('is not in taka');
  }
  return (asciiText.match(AMOUNT_PATTERN) ?? []).map(parseAmount);
}

/** Returns whether `text` says more than one amount, such as a range or a condition. */
export function hasPriceDetails(text: string): boolean {
  return (
    parseNumber(
      toAsciiDigits(text).toLowerCase().replace(AMOUNT_PATTERN, '1 '),
    ) === null
  );
}
