import type { TFunction } from 'i18next';
import { toApiError } from '../services/apiError';

/** Returns the text to show for a failed request. The server translates its own messages. */
export function getErrorText(error: unknown, t: TFunction): string {
  const apiError = toApiError(error);
  return apiError.kind === 'server' ? apiError.message : t(`requestErrors.${apiError.kind}`);
}
