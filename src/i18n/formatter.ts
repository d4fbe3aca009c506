import type { TFunction } from 'i18next';
import { AppError, type ErrorParams } from '../domain/callables/AppError';
import { getArea, type AreaId } from '../domain/geo/areas';
import {
  getLocalizedName,
  getLocalizedText,
  type Language,
  type NamedRecord,
} from '../domain/text/language';
import { createI18n } from './createI18n';
import { createNumberFormats } from './numberFormats';
import { createTimeFormats } from './timeFormats';

export const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Returns `t` and every function that turns a stored value into text in `language`. */
export function createFormatter(t: TFunction, language: Language) {
  /** Replaces a param such as `operator` with `operatorEn` in English. */
  function localizeParams(params: ErrorParams): ErrorParams {
    return Object.fromEntries(
      Object.entries(params).map(([name, value]) => [
        name,
        (language === 'en' && params[`${name}En`]) || value,
      ]),
    );
  }

  function formatError(error: unknown): string {
    const defaultValue = t('errors.common.unexpected');
    // `defaultValue` covers a code that was added to the server after this release.
    return error instanceof AppError
      ? t(`errors.${error.code}`, {
          ...localizeParams(error.params),
          defaultValue,
        })
      : defaultValue;
  }

  return {
    t,
    language,
    ...createNumberFormats(t, language),
    ...createTimeFormats(t, language),
    formatName: (record: NamedRecord) => getLocalizedName(record, language),
    formatText: (text: string, englishText: string | null) =>
      getLocalizedText(text, englishText, language),
    formatArea: (areaId: AreaId | null) =>
      areaId
        ? getLocalizedName(getArea(areaId), language)
        : t('common.districtWide'),
    formatError,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Returns a formatter for code outside React, such as the text of an SMS. */
export function createLanguageFormatter(language: Language): Formatter {
  return createFormatter(createI18n(language).t, language);
}
