const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';

export function toAsciiDigits(text: string): string {
  return text.replace(/[০-৯]/g, digit => String(BANGLA_DIGITS.indexOf(digit)));
}

export function toBanglaDigits(text: string): string {
  return text.replace(/[0-9]/g, digit => BANGLA_DIGITS.charAt(Number(digit)));
}

const CURRENCY_MARKS = /৳|\/[-=]|টাকা|taka|tk\.?|bdt/gi;
/** Plain digits, or digits grouped in lakhs (12,50,000) or thousands (1,250,000). */
const NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$/;

/**
 * Parses a non-negative number in either script, with optional grouping commas
 * and currency marks. Returns null when `text` is anything else.
 */
export function parseNumber(text: string): number | null {
  const digits = toAsciiDigits(text).replace(CURRENCY_MARKS, '').trim();
  return NUMBER_PATTERN.test(digits) ? Number(digits.replace(/,/g, '')) : null;
}
