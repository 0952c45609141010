import {mean} from 'simple-statistics';

/** Returns null for no values. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? mean(values) : null;
}
