/** Formats whole seconds as m:ss. */
export function formatDuration(durationSec: number): string {
  const seconds = String(durationSec % 60).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}
