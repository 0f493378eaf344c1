import type { SignUpInput } from '@quadside/rules/accounts/schemas';
import type { ErrorCode } from '@quadside/rules/errors/types';
import type { Context } from '../context';
import { InvalidInputError } from '../errors';
import { formatDomains, hasAllowedDomain } from '../services/domainPatterns';

function assertListedDomain(email: string, patterns: string[], code: ErrorCode): void {
  if (hasAllowedDomain(email, patterns)) return;
  const domains = formatDomains(patterns);
  throw new InvalidInputError({ email: { code, values: { domains } } });
}

/** Throws a 400 unless the campus lets `email` sign up with `role`. */
export function assertAllowedEmailDomain(
  { settings }: Context,
  { email, role }: Pick<SignUpInput, 'email' | 'role'>,
): void {
  assertListedDomain(email, settings.SIGN_UP_EMAIL_DOMAINS, 'emailDomainNotAllowed');
  if (role === 'lecturer') {
    assertListedDomain(email, settings.LECTURER_EMAIL_DOMAINS, 'lecturerDomainNotAllowed');
  }
}
