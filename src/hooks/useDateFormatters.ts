import { useTranslation } from 'react-i18next';
import { createDateFormatters, type DateFormatters } from '../utils/dateFormatters';
import { useLanguage } from './useLanguage';
import { useServerNow } from './useServerNow';

/** Returns formatters for the current language. Relative times follow the server's clock. */
export function useDateFormatters(): DateFormatters {
  const { t } = useTranslation();
  return createDateFormatters(t, useLanguage(), useServerNow());
}
