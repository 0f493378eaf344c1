export const FACT_SEPARATOR = ' · ';

/** Joins the facts that are present into one line, such as "CS 201 · 184 members". */
export function formatFacts(...facts: (string | null)[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}
