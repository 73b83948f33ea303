/** Joins independent phrases into one subtitle line, omitting the absent ones. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
