import type { Language } from '@quadside/rules/common/languages';
import { useTranslation } from 'react-i18next';
import { createDateFormatters, type DateFormatters } from '../utils/dateFormatters';
import { useServerNow } from './useServerNow';

/** Returns formatters for the current language. Relative times follow the server's clock. */
export function useDateFormatters(): DateFormatters {
  const { t, i18n } = useTranslation();
  return createDateFormatters(t, i18n.language as Language, useServerNow());
}
