import { useTranslation } from 'react-i18next';

import { getFormatters, type Formatters } from '@/i18n/formatters';
import { resolveLanguage } from '@/i18n/languages';

/** Date, size and number formatting in the interface language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(resolveLanguage([i18n.language]));
}
