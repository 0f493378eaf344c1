import type { SignUpInput } from '@quadside/rules/accounts/schemas';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { Context } from '../context';
import { InvalidInputError } from '../errors';

/** Subdomains match only a `*.` pattern, since students often have one of the staff's domain. */
function matchesDomain(email: string, pattern: string): boolean {
  return email.endsWith(pattern.startsWith('*.') ? pattern.slice(1) : `@${pattern}`);
}

function requireListedDomain(email: string, patterns: string[], code: ErrorCode): void {
  if (patterns.length === 0 || patterns.some((pattern) => matchesDomain(email, pattern))) return;
  const domains = patterns.map((pattern) => `@${pattern}`).join(', ');
  throw new InvalidInputError({ email: { code, values: { domains } } });
}

/** Throws a 400 unless the campus lets `email` sign up with `role`. */
export function requireAllowedEmailDomain(
  { settings }: Context,
  { email, role }: Pick<SignUpInput, 'email' | 'role'>,
): void {
  requireListedDomain(email, settings.SIGN_UP_EMAIL_DOMAINS, 'emailDomainNotAllowed');
  if (role === 'lecturer') {
    requireListedDomain(email, settings.LECTURER_EMAIL_DOMAINS, 'lecturerDomainNotAllowed');
  }
}
