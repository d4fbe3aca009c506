export const LANGUAGES = ['bn', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'bn';

/** A moderator-maintained record: `name` is required and `nameEn` is optional. */
export interface NamedRecord {
  name: string;
  nameEn?: string | null;
}

/** Returns `englishText` when `language` is English and the text exists, else `text`. */
export function getLocalizedText(
  text: string,
  englishText: string | null | undefined,
  language: Language,
): string {
  return language === 'en' && englishText ? englishText : text;
}

export function getLocalizedName(
  record: NamedRecord,
  language: Language,
): string {
  return getLocalizedText(record.name, record.nameEn, language);
}
