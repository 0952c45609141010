import {analyzeRrIntervals} from '../../src/domain/hrv/analyzeRrIntervals';
import {parseHeartRateMeasurement} from '../../src/domain/strap/parseHeartRateMeasurement';
import {readJson, readRrIntervals} from './dataSet';

const recordings = readJson('manifest.json');

it.each(recordings.filter(({expected}) => expected))(
  'matches the reference values of $file',
  ({file, expected}) => {
    expect(analyzeRrIntervals(readRrIntervals(file))).toMatchObject({
      ...expected,
      rmssdMs: expect.closeTo(expected.rmssdMs, 2),
      sdnnMs: expect.closeTo(expected.sdnnMs, 2),
    });
  },
);

it.each(recordings.filter(({expected}) => !expected))(
  'finds no usable signal in $file',
  ({file}) => {
    expect(analyzeRrIntervals(readRrIntervals(file))).toBeNull();
  },
);

it.each(recordings.filter(({expected}) => expected?.artefactCount === 0))(
  'matches the NeuroKit2 heart rates of $file',
  ({file, neurokit2Uncorrected: {hrMin, hrMean, hrMax}}) => {
    expect(analyzeRrIntervals(readRrIntervals(file))).toMatchObject({
      hrMin: Math.round(hrMin),
      hrMean: expect.closeTo(hrMean, 2),
      hrMax: Math.round(hrMax),
    });
  },
);

it.each(readJson('packets.json'))(
  'parses the $device packet $hex',
  ({hex, expected}) => {
    expect(parseHeartRateMeasurement(Buffer.from(hex, 'hex'))).toEqual(
      expected,
    );
  },
);
