/** Joins the parts that are non-empty strings with a middle dot. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
