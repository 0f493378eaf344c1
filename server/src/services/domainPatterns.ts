/** Subdomains match only a `*.` pattern, since students often have one of the staff's domain. */
function matchesDomain(email: string, pattern: string): boolean {
  return email.endsWith(pattern.startsWith('*.') ? pattern.slice(1) : `@${pattern}`);
}

/** An empty list of `patterns` allows every address. */
export function hasAllowedDomain(email: string, patterns: string[]): boolean {
  return patterns.length === 0 || patterns.some((pattern) => matchesDomain(email, pattern));
}

export function formatDomains(patterns: string[]): string {
  return patterns.map((pattern) => `@${pattern}`).join(', ');
}
