const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+)e\+?|e\+)(\d+)$/i;

export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

/** Converts `2.0E+01` to `20`. It leaves other text as it is, and also `2.0E+03`, which may be rounded. */
export function expandScientificNotation(text: string): string {
  const [, firstDigit, fraction = '', exponent] =
    SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  return exponent && fraction.length >= Number(exponent)
    ? String(Number(`${firstDigit}.${fraction}e${exponent}`))
    : text;
}
