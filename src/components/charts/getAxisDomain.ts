/**
 * Returns bounds that enclose min and max, whose midpoint is a round number.
 * minStep is the smallest distance from the midpoint to a bound.
 */
export function getAxisDomain(
  min: number,
  max: number,
  minStep: number,
): [number, number] {
  const lower = Math.floor(min / minStep) * minStep;
  if (max === lower && lower > 0) {
    return [lower - minStep, lower + minStep];
  }
  const halfSpan =
    Math.max(Math.ceil((max - lower) / 2 / minStep), 1) * minStep;
  return [lower, lower + 2 * halfSpan];
}
