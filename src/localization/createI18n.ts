// Hermes has no Intl.PluralRules, which i18next needs to choose between _one and _other.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import { createInstance, type i18n as I18n } from 'i18next';
import { formatNumber } from '../utils/formatNumber';
import { englishNamespaces } from './translations/en';

type Namespaces = typeof englishNamespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Namespaces;
  }
}

/** Returns an instance in English. `applyLanguage` loads the other languages. */
export function createI18n(): I18n {
  const i18n = createInstance({
    resources: { [DEFAULT_LANGUAGE]: englishNamespaces },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  // The built-in format creates and retains an Intl.NumberFormat for each set of interpolated values.
  i18n.services.formatter?.add('number', (value: number, language = DEFAULT_LANGUAGE) =>
    formatNumber(value, language),
  );
  return i18n;
}
