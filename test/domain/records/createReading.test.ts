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
