import type { englishErrors } from './en';

export type ErrorCode = keyof typeof englishErrors;

/** An untranslated error: a catalogue key and its interpolation values. */
export type ErrorDetail = {
  code: ErrorCode;
  values?: Record<string, string | number>;
};

/** Errors keyed by field path, for example `assignment.dueAt` or `survey.options[2]`. */
export type FieldErrors = Record<string, ErrorDetail>;

/** The `error` object of a refused request, translated into the request's language. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: Record<string, string>;
  /** Data that the client needs to resolve the error; its shape depends on `code`. */
  details?: unknown;
  /** Set when the status is 429, and equal to the Retry-After header. */
  retryAfterSeconds?: number;
}
