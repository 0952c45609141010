import {parseRrFile} from '../../dev/strap/parseRrFile';

it.each([
  ['LF', '800\n812.5\n'],
  ['CRLF and a BOM', '\uFEFF800\r\n812.5\r\n'],
  ['blank lines and padding', '\n 800 \n\n\t812.5'],
])('parses a file with %s', (_, text) => {
  expect(parseRrFile(text)).toEqual([800, 812.5]);
});

it.each(['RR', '0.812', '812,5', '-800', '70000'])(
  'names the line of the invalid value %s',
  value => {
    expect(() => parseRrFile(`800\n${value}`)).toThrow(
      new RegExp(`^Line 2 .* got "${value}"$`),
    );
  },
);

it('rejects an empty file', () => {
  expect(() => parseRrFile('\n')).toThrow('at least one RR interval');
});
