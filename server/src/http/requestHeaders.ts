import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@quadside/rules/common/languages';
import type { Request } from 'express';

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function getRequestLanguage(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) as Language | false) || DEFAULT_LANGUAGE;
}
