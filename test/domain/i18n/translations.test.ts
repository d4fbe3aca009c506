import { bn } from '../../../src/i18n/bn';
import { en } from '../../../src/i18n/en';

function flattenTexts(node: unknown, key = ''): [key: string, text: string][] {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node as object).flatMap(([name, child]) =>
        flattenTexts(child, key ? `${key}.${name}` : name),
      );
}

function getPlaceholdersByKey(texts: [string, string][]) {
  return Object.fromEntries(
    texts.map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

const englishTexts = flattenTexts(en);
const banglaTexts = flattenTexts(bn);

it('has every text, with the same placeholders, in both languages', () => {
  expect(getPlaceholdersByKey(banglaTexts)).toEqual(
    getPlaceholdersByKey(englishTexts),
  );
});

it('has no empty text', () => {
  expect(
    [...englishTexts, ...banglaTexts].filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

it('has English words without Bangla only where English is intended', () => {
  const untranslatedKeys = banglaTexts
    .filter(
      ([, text]) =>
        /[a-z]/i.test(text.replace(/{{.+?}}/g, '')) &&
        !/\p{Script=Bengali}/u.test(text),
    )
    .map(([key]) => key);

  expect(untranslatedKeys).toEqual([
    'home.otherLanguageShort',
    'home.switchLanguage',
    'accounts.languages.en',
  ]);
});
