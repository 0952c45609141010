/** Pairs of a description and a note that SQL, CSV or HTML could misinterpret. */
export const SPECIAL_NOTES = [
  ['a formula', '=1+1'],
  ['a leading hyphen', '- slept badly'],
  ['an umlaut, a semicolon and quotes', 'müde; "spät"'],
  ['markup', '<script>'],
  ['SQL syntax', "'); DROP TABLE readings; --"],
  ['only digits', '007'],
  ['a line break', 'first line\nsecond line'],
  ['an emoji at the length limit', `${'a'.repeat(279)}😴`],
];
