import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/text/language';
import { createFormatter, type Formatter } from './formatter';

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatter(t, language), [t, language]);
}
