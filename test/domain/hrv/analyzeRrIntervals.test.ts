import fc from 'fast-check';
import {analyzeRrIntervals} from '../../../src/domain/hrv/analyzeRrIntervals';

it('calculates an RMSSD of 50 ms for 800, 850, 800, 850', () => {
  expect(analyzeRrIntervals([800, 850, 800, 850]).rmssdMs).toBe(50);
});

it('calculates SDNN as the sample standard deviation', () => {
  expect(analyzeRrIntervals([800, 850, 800, 850]).sdnnMs).toBeCloseTo(
    28.868,
    3,
  );
});

it('calculates heart rate per beat', () => {
  expect(analyzeRrIntervals([800, 850, 800, 850])).toMatchObject({
    hrMax: 75,
    hrMean: expect.closeTo(72.794, 3),
    hrMin: 71,
  });
});

it('calculates metrics on the corrected intervals', () => {
  expect(analyzeRrIntervals([1000, 1000, 2500, 1000, 1000])).toMatchObject({
    rmssdMs: 0,
    sdnnMs: 0,
    hrMin: 60,
  });
});

it('excludes the pair that spans a gap from RMSSD', () => {
  expect(analyzeRrIntervals([800, 810, 900, 910], [2]).rmssdMs).toBe(10);
});

it('returns null when every pair spans a gap', () => {
  expect(analyzeRrIntervals([800, 810], [1])).toBeNull();
});

it('returns an lnRmssd of 0 for a constant series', () => {
  expect(analyzeRrIntervals([1000, 1000, 1000]).lnRmssd).toBe(0);
});

it.each([
  [11, 95, 'good'],
  [12, 94, 'fair'],
  [31, 85, 'fair'],
  [32, 84, 'poor'],
])(
  'scores %i artefacts in 200 beats as %i (%s)',
  (artefactCount, qualityScore, qualityGrade) => {
    const rrRaw = Array(200).fill(1000).fill(2500, 0, artefactCount);

    expect(analyzeRrIntervals(rrRaw)).toMatchObject({
      qualityScore,
      qualityGrade,
    });
  },
);

it('never returns NaN or Infinity', () => {
  const rrMs = fc.oneof(
    fc.integer({min: 700, max: 1100}),
    fc.integer({min: 0, max: 64_000}),
    fc.double(),
  );
  fc.assert(
    fc.property(
      fc.array(rrMs, {size: 'medium'}),
      fc.array(fc.nat(100)),
      (rrRaw, gapIndexes) => {
        const values = Object.values(
          analyzeRrIntervals(rrRaw, gapIndexes) ?? {},
        ).flat();

        expect(
          values.filter(
            value => typeof value === 'number' && !Number.isFinite(value),
          ),
        ).toEqual([]);
      },
    ),
  );
});

it('understates the RMSSD of an abrupt deceleration, whose raw value is 81 ms', () => {
  const steadyRun = Array(8).fill([850, 900, 850, 800]).flat();

  expect(
    analyzeRrIntervals([...steadyRun, 780, 1250, 1150, 950, ...steadyRun])
      .rmssdMs,
  ).toBeCloseTo(51, 0);
});
