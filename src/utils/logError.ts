/** Logs the cause of a failure that the caller handles. */
export function logError(error: unknown): void {
  console.warn(error);
}
