import { DEFAULT_LANGUAGE, type Language } from '@quadside/rules/common/languages';
import { englishErrors } from '@quadside/rules/errors/en';
import { spanishErrors } from '@quadside/rules/errors/es';
import { ukrainianErrors } from '@quadside/rules/errors/uk';
import type { ErrorDetail } from '@quadside/rules/errors/types';
import { createInstance, type TFunction } from 'i18next';
import { englishTexts } from './en';
import { spanishTexts } from './es';
import { ukrainianTexts } from './uk';

const resources = {
  en: { texts: englishTexts, errors: englishErrors },
  es: { texts: spanishTexts, errors: spanishErrors },
  uk: { texts: ukrainianTexts, errors: ukrainianErrors },
} satisfies Record<Language, object>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'texts';
    resources: (typeof resources)['en'];
  }
}

const i18n = createInstance();
void i18n.init({
  resources,
  defaultNS: 'texts',
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // The output is JSON or plain-text mail, never HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction<'texts'> {
  return i18n.getFixedT(language, 'texts');
}

export function translateError(language: Language, { code, values }: ErrorDetail): string {
  return i18n.t(code, { lng: language, ns: 'errors', replace: values });
}
