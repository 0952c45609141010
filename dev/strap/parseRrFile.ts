// The largest interval that a uint16 in 1/1024 s can hold.
const MAX_RR_MS = 63_999;
// Smaller values are seconds, not milliseconds.
const MIN_RR_MS = 10;

/** Parses one interval in ms per line. Blank lines are skipped. */
export function parseRrFile(text: string): number[] {
  const rrIntervalsMs: number[] = [];
  text.split(/\r\n|\r|\n/).forEach((line, lineIndex) => {
    const value = line.trim();
    if (value === '') {
      return;
    }
    const rrMs = Number(value);
    if (!(rrMs >= MIN_RR_MS && rrMs <= MAX_RR_MS)) {
      throw new RangeError(
        `Line ${lineIndex + 1} must be one RR interval in [${MIN_RR_MS}, ${MAX_RR_MS}] ms, such as 812 or 812.5, got "${value.slice(0, 40)}"`,
      );
    }
    rrIntervalsMs.push(rrMs);
  });
  if (rrIntervalsMs.length === 0) {
    throw new RangeError('text must contain at least one RR interval, got 0');
  }
  return rrIntervalsMs;
}
