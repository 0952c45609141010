export function toHeartRateBpm(rrMs: number): number {
  return 60_000 / rrMs;
}
