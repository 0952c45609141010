/**
 * Returns bounds that enclose `min` and `max`, whose midpoint is a round number.
 * `minStep` is the smallest distance from the midpoint to a bound.
 */
export function getAxisDomain(
  min: number,
  max: number,
  minStep: number,
): [number, number] {
  const lowerBound = Math.floor(min / minStep) * minStep;
  if (max === lowerBound && lowerBound > 0) {
    return [lowerBound - minStep, lowerBound + minStep];
  }
  const halfSpan =
    Math.max(Math.ceil((max - lowerBound) / 2 / minStep), 1) * minStep;
  return [lowerBound, lowerBound + 2 * halfSpan];
}
