import {DOMParser} from '@xmldom/xmldom';
import {createLocalization} from '../../../src/i18n/createLocalization';
import {buildReportHtml} from '../../../src/tasks/export/buildReportHtml';
import {buildReading, buildSession} from '../../support/records';
import {SPECIAL_NOTES} from '../../support/specialNotes';

function buildDocument({readings = [], sessions = []}, locale = 'en-US') {
  const data = {
    range: {startDate: '2027-01-01', endDate: '2027-01-04'},
    readings: readings.map(fields => buildReading({tags: {}, ...fields})),
    sessions: sessions.map(buildSession),
  };
  return new DOMParser().parseFromString(
    buildReportHtml(data, null, createLocalization(locale)),
    'text/html',
  );
}

const getTexts = (parent, tagName) =>
  Array.from(
    parent.getElementsByTagName(tagName),
    element => element.textContent,
  );
const getRows = report =>
  Array.from(report.getElementsByTagName('tr'), row => getTexts(row, 'td'));

it.each(SPECIAL_NOTES)('renders a note with %s as text', (_, note) => {
  expect(getTexts(buildDocument({readings: [{note}]}), 'td').at(-1)).toBe(note);
});

it('summarizes good and fair readings', () => {
  const report = buildDocument({
    readings: [
      {rmssdMs: 40},
      {rmssdMs: 61},
      {rmssdMs: 150, qualityGrade: 'poor'},
    ],
  });

  expect(getRows(report)).toContainEqual([
    'RMSSD (ms)',
    '50.5',
    '40.0',
    '61.0',
  ]);
});

it('shows dashes when every reading is poor', () => {
  expect(
    getRows(buildDocument({readings: [{qualityGrade: 'poor'}]})),
  ).toContainEqual(['RMSSD (ms)', '–', '–', '–']);
});

it('totals the sessions', () => {
  const report = buildDocument({
    sessions: [
      {durationSec: 120},
      {mode: 'training', durationSec: 300, meanSwingBpm: 12},
    ],
  });

  expect(getRows(report)).toContainEqual(['Total', '2', '7 min', '12.0 bpm']);
});

it('totals the minutes that the session rows show', () => {
  const report = buildDocument({
    sessions: [{durationSec: 216}, {mode: 'training', durationSec: 456}],
  });

  expect(getTexts(report, 'td').filter(text => text.endsWith(' min'))).toEqual([
    '4 min',
    '8 min',
    '12 min',
  ]);
});

it('states the range in the locale', () => {
  expect(getTexts(buildDocument({readings: [{}]}, 'de-DE'), 'p')).toContain(
    '1. Jan. 2027 – 4. Jan. 2027 · 1 Messung · 0 Übungen',
  );
});

it('includes the wellness notice', () => {
  expect(getTexts(buildDocument({readings: [{}]}), 'p').join()).toContain(
    'Lullbeat is not a medical device.',
  );
});
