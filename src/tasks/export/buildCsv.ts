import Papa from 'papaparse';
import type {TaggedReading} from '../../domain/export/ExportData';
import {isScaleKind, TAG_KINDS} from '../../domain/records/Annotation';
import type {Localization} from '../../i18n/createLocalization';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern does not match a note that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

type Column = [
  header: string,
  getValue: (reading: TaggedReading) => string | number,
];

function createColumns({t}: Localization, decimalSeparator: string): Column[] {
  const formatDecimal = (value: number, digits = 1) =>
    value.toFixed(digits).replace('.', decimalSeparator);
  const tagColumns = TAG_KINDS.map((kind): Column => {
    const name = t(`tags.kinds.${kind}`);
    return [
      isScaleKind(kind) ? t('export.columns.scale', {kind: name}) : name,
      ({tags}) => (tags[kind] ? t(`tags.values.${tags[kind]}`) : ''),
    ];
  });
  // `startedAt` has the form 2027-01-04T07:00:00+01:00, or ends in Z.
  return [
    [t('export.columns.date'), ({localDate}) => localDate],
    [t('export.columns.time'), ({startedAt}) => startedAt.slice(11, 19)],
    [
      t('export.columns.timeZone'),
      ({startedAt}) => `UTC${startedAt.slice(19).replace('Z', '+00:00')}`,
    ],
    [t('export.columns.duration'), ({durationSec}) => durationSec],
    [t('measure.position'), ({position}) => t(`positions.${position}`)],
    [t('export.columns.rmssd'), ({rmssdMs}) => formatDecimal(rmssdMs)],
    [t('export.columns.lnRmssd'), ({lnRmssd}) => formatDecimal(lnRmssd, 2)],
    [t('export.columns.sdnn'), ({sdnnMs}) => formatDecimal(sdnnMs)],
    [t('export.columns.hrMin'), ({hrMin}) => hrMin],
    [t('export.columns.hrMean'), ({hrMean}) => formatDecimal(hrMean)],
    [t('export.columns.hrMax'), ({hrMax}) => hrMax],
    [t('explanations.artefacts.title'), ({artefactCount}) => artefactCount],
    [t('export.columns.qualityScore'), ({qualityScore}) => qualityScore],
    [
      t('explanations.quality.title'),
      ({qualityGrade}) => t(`qualityGrades.${qualityGrade}`),
    ],
    [
      t('trends.readiness'),
      ({readiness}) =>
        readiness === 'none' ? '' : t(`readiness.${readiness}.word`),
    ],
    [
      t('result.shortened'),
      ({shortened}) => t(shortened ? 'tags.values.yes' : 'tags.values.no'),
    ],
    ...tagColumns,
    [t('note.label'), ({note}) => note],
  ];
}

/** Decimal-comma locales get ';' as the delimiter, as their spreadsheets expect. */
export function buildCsv(
  readings: readonly TaggedReading[],
  localization: Localization,
): string {
  const hasDecimalComma = localization.formatNumber(1.5, 1).includes(',');
  const columns = createColumns(localization, hasDecimalComma ? ',' : '.');
  const noteColumnIndex = columns.length - 1;
  const table = {
    fields: columns.map(([header]) => header),
    data: readings.map(reading =>
      columns.map(([, getValue]) => getValue(reading)),
    ),
  };
  const csv = Papa.unparse(table, {
    delimiter: hasDecimalComma ? ';' : ',',
    newline: '\r\n',
    quotes: (_value, columnIndex) => columnIndex === noteColumnIndex,
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
