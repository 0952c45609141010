import fc from 'fast-check';
import {parseHeartRateMeasurement} from '../../../src/domain/strap/parseHeartRateMeasurement';

const parseHex = hex => parseHeartRateMeasurement(Buffer.from(hex, 'hex'));

it.each([
  ['a uint8 heart rate', '103c0004', 60, [1000]],
  ['a uint16 heart rate', '113c000004', 60, [1000]],
  ['an energy field', '183c34120004', 60, [1000]],
  ['every flag', '1f2c0134120004', 300, [1000]],
  ['an interval that needs rounding', '10c83301', 200, [300]],
  ['two intervals', '103c00040003', 60, [1000, 750]],
  ['the no-contact flag', '143c0004', 60, [1000]],
  ['a trailing odd byte', '103c0004ff', 60, [1000]],
  ['the RR flag but no interval', '103c', 60, []],
  ['trailing bytes but no RR flag', '003c0004', 60, []],
])('parses a packet with %s', (_, hex, heartRateBpm, rrIntervalsMs) => {
  expect(parseHex(hex)).toEqual({heartRateBpm, rrIntervalsMs});
});

it.each(['', '10', '113c', '183c34'])(
  'returns null for the truncated header "%s"',
  hex => {
    expect(parseHex(hex)).toBeNull();
  },
);

it('never throws on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 40}), bytes => {
      expect(() => parseHeartRateMeasurement(bytes)).not.toThrow();
    }),
    {numRuns: 5000},
  );
});
