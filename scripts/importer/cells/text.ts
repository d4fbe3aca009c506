import { stripVTControlCharacters } from 'node:util';
import { toAsciiDigits } from '../../../src/domain/text/digits';
import { CellError } from '../errors';

const EMPTY_PATTERN =
  /^([-_–—\s]*|#?n\/?a|nan|null|not applicable|প্রযোজ্য নয়)$/i;

/** Removes what a spreadsheet or a pasted web page adds around a value. Placeholders become ''. */
export function cleanCell(text: string): string {
  const cleanText = stripVTControlCharacters(text)
    .normalize('NFKC')
    .replace(/[\u200b\u200e\u200f\ufeff]|(?!\s)\p{Cc}/gu, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return EMPTY_PATTERN.test(cleanText) ? '' : cleanText;
}

/** Reduces a name to its letters and digits, for comparison. */
export function toMatchKey(text: string): string {
  return toAsciiDigits(text.normalize('NFKC').toLowerCase()).replace(
    /[^\p{L}\p{M}\p{N}]/gu,
    '',
  );
}

/** Returns a parser that finds the one item that has the cell's text among its names. */
export function createLookup<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
  expectation: string,
): (text: string) => Item {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getNames(item).map(toMatchKey).filter(Boolean))) {
      itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
    }
  }

  return text => {
    const matches = itemsByKey.get(toMatchKey(text)) ?? [];
    if (matches.length > 1) {
      throw new CellError(
        `matches ${matches.map(item => getNames(item)[0]).join(' and ')}; write one of these`,
      );
    }
    if (matches[0] === undefined) {
      throw new CellError(`is not ${expectation}`);
    }
    return matches[0];
  };
}

/** Returns a parser that accepts each of `values`, or its entry in any of `labelSets`. */
export function createEnumParser<Value extends string>(
  values: readonly Value[],
  ...labelSets: Partial<Record<Value, string>>[]
): (text: string) => Value {
  return createLookup(
    values,
    value => [value, ...labelSets.map(labels => labels[value] ?? '')],
    `one of ${values.join(', ')}`,
  );
}
