/** Joins the non-empty `details` into one line, such as "3 items · Yesterday". */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
