import type { Language } from '@quadside/rules/common/languages';
import { useTranslation } from 'react-i18next';

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
