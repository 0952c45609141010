import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import type {RmssdBand} from '../../domain/readiness/baseline';

type DisplayValues = {
  fractionDigits: 0 | 1;
  rmssdMs: number;
  band: RmssdBand | null;
};

/** Selects a precision at which a value below the band is also displayed below it. */
export function roundForDisplay(
  rmssdMs: number,
  {readiness, band}: ReadingAssessment,
): DisplayValues {
  if (
    !band ||
    readiness === 'green' ||
    Math.round(rmssdMs) < Math.round(band.lowMs)
  ) {
    return {fractionDigits: 0, rmssdMs, band};
  }
  if (Math.round(rmssdMs * 10) < Math.round(band.lowMs * 10)) {
    return {fractionDigits: 1, rmssdMs, band};
  }
  return {
    fractionDigits: 1,
    rmssdMs: Math.floor(rmssdMs * 10) / 10,
    band: {...band, lowMs: Math.ceil(band.lowMs * 10) / 10},
  };
}
