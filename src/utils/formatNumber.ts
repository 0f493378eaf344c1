const formatsByLanguage = new Map<string, Intl.NumberFormat>();

/** Returns `value` with the group and decimal separators of `language`. */
export function formatNumber(value: number, language: string): string {
  const format = formatsByLanguage.get(language) ?? new Intl.NumberFormat(language);
  formatsByLanguage.set(language, format);
  return format.format(value);
}
