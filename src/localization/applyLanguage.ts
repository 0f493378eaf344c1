import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@quadside/rules/common/languages';
import type { i18n as I18n } from 'i18next';
import { englishNamespaces } from './translations/en';

export type LanguageChoice = Language | 'system';

// English is the fallback and is always loaded. A browser downloads the others on demand.
const namespaceLoaders: Record<Language, () => Promise<Record<string, object>>> = {
  en: () => Promise.resolve(englishNamespaces),
  es: async () => (await import('./translations/es')).spanishNamespaces,
  uk: async () => (await import('./translations/uk')).ukrainianNamespaces,
};

/** `preferredLocales` holds BCP 47 tags such as `es-MX`, most preferred first. */
export function resolveLanguage(
  choice: LanguageChoice,
  preferredLocales: readonly string[],
): Language {
  if (choice !== 'system') return choice;
  const [language = DEFAULT_LANGUAGE] = preferredLocales.flatMap((locale) =>
    LANGUAGES.filter((candidate) => candidate === locale.split('-')[0]),
  );
  return language;
}

/** Rejects, leaving the language unchanged, if the catalogue cannot be downloaded. */
export async function applyLanguage(i18n: I18n, language: Language): Promise<void> {
  if (language === i18n.language) return;
  for (const [namespace, resources] of Object.entries(await namespaceLoaders[language]())) {
    i18n.addResourceBundle(language, namespace, resources);
  }
  await i18n.changeLanguage(language);
}
