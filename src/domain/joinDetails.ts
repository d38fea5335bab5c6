/** Joins the non-empty details into one line, such as "MG-101 · ×12". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
