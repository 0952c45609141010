import Papa from 'papaparse';
import type {TaggedReading} from '../../domain/export/ExportData';
import type {QualityGrade} from '../../domain/hrv/quality';
import type {Readiness} from '../../domain/readiness/calculateReadiness';
import {
  isScaleKind,
  type Tag,
  TAG_KINDS,
} from '../../domain/records/Annotation';
import type {Position} from '../../domain/records/Reading';
import type {Localization} from '../../i18n/createLocalization';
import {memoizeLabel} from './memoizeLabel';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern does not match a note that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
// Switzerland and Liechtenstein delimit with ';' even beside a decimal point.
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

type Column = [
  header: string,
  getValue: (reading: TaggedReading) => string | number,
  options?: {isAlwaysQuoted: boolean},
];

function createColumns({t}: Localization, decimalSeparator: string): Column[] {
  const formatDecimal = (value: number, digits = 1) =>
    value.toFixed(digits).replace('.', decimalSeparator);
  const formatPosition = memoizeLabel((position: Position) =>
    t(`positions.${position}`),
  );
  const formatGrade = memoizeLabel((grade: QualityGrade) =>
    t(`qualityGrades.${grade}`),
  );
  const formatReadiness = memoizeLabel((readiness: Readiness) =>
    readiness === 'none' ? '' : t(`readiness.${readiness}.word`),
  );
  const formatTagValue = memoizeLabel((value: Tag['value'] | undefined) =>
    value ? t(`tags.values.${value}`) : '',
  );
  const tagColumns = TAG_KINDS.map((kind): Column => {
    const name = t(`tags.kinds.${kind}`);
    return [
      isScaleKind(kind) ? t('export.columns.scale', {kind: name}) : name,
      ({tags}) => formatTagValue(tags[kind]),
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
    [t('measure.position'), ({position}) => formatPosition(position)],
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
      ({qualityGrade}) => formatGrade(qualityGrade),
    ],
    [t('trends.readiness'), ({readiness}) => formatReadiness(readiness)],
    [
      t('result.shortened'),
      ({shortened}) => formatTagValue(shortened ? 'yes' : 'no'),
    ],
    ...tagColumns,
    [t('note.label'), ({note}) => note, {isAlwaysQuoted: true}],
    [
      t('result.excluded'),
      ({isExcludedFromBaseline}) =>
        formatTagValue(isExcludedFromBaseline ? 'yes' : 'no'),
    ],
  ];
}

/** Returns the separators that spreadsheets expect in `locale`. */
function getSeparators(locale: string) {
  const hasDecimalComma = new Intl.NumberFormat(locale)
    .format(1.5)
    .includes(',');
  return {
    decimalSeparator: hasDecimalComma ? ',' : '.',
    delimiter:
      hasDecimalComma || SEMICOLON_REGION_PATTERN.test(locale) ? ';' : ',',
  };
}

/** The text follows the app's language, and the separators the device's locale. */
export function buildCsv(
  readings: readonly TaggedReading[],
  localization: Localization,
): string {
  const {decimalSeparator, delimiter} = getSeparators(
    localization.deviceLocale,
  );
  const columns = createColumns(localization, decimalSeparator);
  const table = {
    fields: columns.map(([header]) => header),
    data: readings.map(reading =>
      columns.map(([, getValue]) => getValue(reading)),
    ),
  };
  const csv = Papa.unparse(table, {
    delimiter,
    newline: '\r\n',
    quotes: columns.map(([, , options]) => options?.isAlwaysQuoted ?? false),
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
