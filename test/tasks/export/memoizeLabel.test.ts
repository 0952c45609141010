import {createLocalization} from '../../../src/i18n/createLocalization';
import {buildCsv} from '../../../src/tasks/export/buildCsv';
import {createReadingTable} from '../../../src/tasks/export/reportTables';
import {buildReading} from '../../support/records';

function countTranslations(buildTable, readingCount) {
  const localization = createLocalization('en-US');
  const t = jest.spyOn(localization, 't');
  const formatTag = jest.spyOn(localization, 'formatTag');
  const reading = buildReading({tags: {sleep: '4'}, readiness: 'green'});
  buildTable(Array(readingCount).fill(reading), localization);
  return t.mock.calls.length + formatTag.mock.calls.length;
}

it.each([
  ['CSV', buildCsv],
  ['PDF', createReadingTable],
])('translates as often for 50 %s rows as for 1', (_, buildTable) => {
  expect(countTranslations(buildTable, 50)).toBe(
    countTranslations(buildTable, 1),
  );
});

it('distinguishes tags by kind and value', () => {
  const readings = [{sleep: '4'}, {sleep: '2'}, {stress: '4'}].map(tags =>
    buildReading({tags}),
  );
  const {rows} = createReadingTable(readings, createLocalization('en-US'));

  expect(rows.map(cells => cells.at(-1))).toEqual([
    'Sleep: 4',
    'Sleep: 2',
    'Stress: 4',
  ]);
});
