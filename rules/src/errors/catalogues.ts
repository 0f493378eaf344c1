import type { Language } from '../common/languages';
import { englishErrors } from './en';
import type { ErrorCode } from './types';

/** i18next resources that the app and the server both load as the `errors` namespace. */
export const errorCatalogues: Record<Language, Record<ErrorCode, string>> = {
  en: englishErrors,
};
