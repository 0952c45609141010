import {parsePolarBatteryStatus} from '../../../src/domain/strap/parsePolarBatteryStatus';

it.each([
  ['a set battery bit', '6b003f000000', true],
  ['a clear battery bit', '6b003e000000', false],
  ['another Polar payload', '6b007f000000', null],
  ['another manufacturer', '4c003f000000', null],
  ['truncated data', '6b00', null],
])('parses %s', (_, hex, expected) => {
  expect(parsePolarBatteryStatus(Buffer.from(hex, 'hex'))).toBe(expected);
});
