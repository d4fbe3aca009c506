import { createInstance, type FormatterModule, type i18n } from 'i18next';
import type { Language } from '../domain/text/language';
import { bn } from './bn';
import { en } from './en';
import { formatNumber } from './numberFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Gives every interpolated number the language's digits and lakh grouping, without Intl. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language) =>
    typeof value === 'number'
      ? formatNumber(value, language as Language)
      : value,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(numberFormatter);
  void instance.init({
    lng: language,
    resources: { bn: { translation: bn }, en: { translation: en } },
    initAsync: false,
    // The output is plain text. A caller that builds HTML escapes it.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
