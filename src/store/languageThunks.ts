import { applyLanguage, resolveLanguage, type LanguageChoice } from '../localization/applyLanguage';
import type { AppThunk } from './appThunk';
import { languageChoiceChanged } from './preferencesSlice';

/** Resolves to false, and changes nothing, if the language's catalogue cannot be downloaded. */
export function chooseLanguage(choice: LanguageChoice): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, i18n }) => {
    const language = resolveLanguage(choice, services.getPreferredLocales());
    try {
      await applyLanguage(i18n, language);
    } catch {
      return false;
    }
    services.browserTab?.setDocumentLanguage(language);
    dispatch(languageChoiceChanged(choice));
    return true;
  };
}
