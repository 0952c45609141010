export const MISSING_VALUE = '–';

/** Formats whole seconds as m:ss. */
export function formatDuration(durationSec: number): string {
  const seconds = String(durationSec % 60).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}

/** Joins the `parts` that are non-empty strings with a middle dot. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
