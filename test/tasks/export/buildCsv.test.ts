import {createLocalization} from '../../../src/i18n/createLocalization';
import {buildCsv} from '../../../src/tasks/export/buildCsv';
import {parseCsv} from '../../support/parseCsv';
import {buildReading} from '../../support/records';
import {SPECIAL_NOTES} from '../../support/specialNotes';

const buildOneRowCsv = (fields, locale = 'en-US') =>
  buildCsv([buildReading({tags: {}, ...fields})], createLocalization(locale));

const buildLines = fields => buildOneRowCsv(fields).slice(1).split('\r\n');

it('starts with a BOM', () => {
  expect(buildOneRowCsv()).toMatch(/^\uFEFF/);
});

it('ends each line with CRLF', () => {
  expect(buildOneRowCsv()).toMatch(/^.+\r\n.+\r\n$/);
});

it('writes a header with units', () => {
  expect(buildLines()[0]).toBe(
    'Date,Time,Time zone,Duration (s),Position,RMSSD (ms),ln RMSSD,SDNN (ms),' +
      'Minimum heart rate (bpm),Mean heart rate (bpm),Maximum heart rate (bpm),' +
      'Artefacts,Quality score (0–100),Quality,Readiness,Shortened,' +
      'Sleep (1–5),Alcohol,Training,Stress (1–5),"Note",Left out of baseline',
  );
});

it("writes a reading's values in the order of the header", () => {
  const [, row] = buildLines({
    tags: {sleep: '4', alcohol: 'no'},
    note: 'Rested',
    readiness: 'green',
  });

  expect(row).toBe(
    '2027-01-04,07:00:00,UTC+01:00,60,Lying,50.0,3.91,25.2,57,58.6,60,' +
      '0,100,Good,Ready,No,4,No,,,"Rested",No',
  );
});

it('quotes a note of only digits', () => {
  expect(buildOneRowCsv({note: '007'})).toContain(',"007"');
});

it.each([
  ['de-DE', ';', '22,5'],
  ['en-US', ',', '22.5'],
  ['es-MX', ',', '22.5'],
  ['es-419', ',', '22.5'],
  ['de-CH', ';', '22.5'],
  ['de-LI', ';', '22.5'],
  ['fr-CH', ';', '22,5'],
])(
  'in %s separates with "%s" and writes an RMSSD of %s',
  (locale, delimiter, expected) => {
    expect(
      parseCsv(buildOneRowCsv({rmssdMs: 22.5}, locale), delimiter),
    ).toMatchObject([{'RMSSD (ms)': expected}]);
  },
);

it('localizes the header', () => {
  expect(buildOneRowCsv({}, 'fr-FR')).toMatch(
    /^\uFEFFDate;Heure;Fuseau horaire;/,
  );
});

it.each([
  '=1+1',
  '- slept badly',
  '+49',
  '@home',
  ' =1+1',
  '=1+1\nsecond line',
])('escapes the formula-like note %j', note => {
  expect(parseCsv(buildOneRowCsv({note}))).toMatchObject([{Note: `'${note}`}]);
});

it.each(SPECIAL_NOTES.filter(([, note]) => !/^[=-]/.test(note)))(
  'keeps a note with %s unchanged',
  (_, note) => {
    expect(parseCsv(buildOneRowCsv({note}, 'de-DE'), ';')).toMatchObject([
      {Notiz: note},
    ]);
  },
);
