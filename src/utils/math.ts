import {mean} from 'simple-statistics';

/** Returns null for no values. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? mean(values) : null;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
