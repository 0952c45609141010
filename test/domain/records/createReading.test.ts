import {createReading} from '../../../src/domain/records/createReading';

it('leaves the pair that spans a gap out of the RMSSD', () => {
  const reading = createReading({
    startedAtEpochMs: Date.now(),
    rrRaw: [...Array(30).fill(950), ...Array(30).fill(1050)],
    gapIndexes: [30],
    recordedMs: 60_000,
  });

  expect(reading.rmssdMs).toBe(0);
});

it.each([
  [72, 0, true],
  [73, 0, false],
  [78, 5000, true],
])(
  'for %i s of beats in 60 s with gaps of %i ms has a result: %s',
  (beatCount, totalGapMs, expected) => {
    const reading = createReading({
      startedAtEpochMs: Date.now(),
      rrRaw: Array(beatCount).fill(1000),
      gapIndexes: [],
      recordedMs: 60_000,
      totalGapMs,
    });

    expect(reading !== null).toBe(expected);
  },
);
