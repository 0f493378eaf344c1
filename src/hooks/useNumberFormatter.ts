import { formatNumber } from '../utils/formatNumber';
import { useLanguage } from './useLanguage';

/** For a number that stands alone. Inside a translated string, use `{{value, number}}`. */
export function useNumberFormatter(): (value: number) => string {
  const language = useLanguage();
  return (value) => formatNumber(value, language);
}
