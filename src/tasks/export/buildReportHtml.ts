import escapeHtml from 'escape-html';
import type {ExportData} from '../../domain/export/ExportData';
import {parseLocalDate} from '../../domain/time/localDate';
import type {Localization} from '../../i18n/createLocalization';
import {joinDetails} from '../../i18n/textFormat';
import {LIGHT_COLORS} from '../../theme/colors';
import {
  createReadingTable,
  createSessionTable,
  createSummaryTable,
  type ReportTable,
} from './reportTables';

// The PDF renderers omit CSS backgrounds, so the tables use borders only.
// Column 7 holds the tags and note of a reading.
const STYLESHEET = `
@page { margin: 14mm; }
body { margin: 0; font: 9pt -apple-system, Roboto, sans-serif; color: ${LIGHT_COLORS.text}; }
h1 { margin: 0; font-size: 20pt; color: ${LIGHT_COLORS.primary}; }
h2 { margin: 16pt 0 4pt; font-size: 12pt; page-break-after: avoid; }
p { margin: 4pt 0; color: ${LIGHT_COLORS.textSecondary}; }
img { display: block; width: 110mm; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 3pt 5pt; text-align: right; }
th { border-bottom: 1pt solid ${LIGHT_COLORS.primary}; vertical-align: bottom; }
td { border-bottom: 0.5pt solid ${LIGHT_COLORS.track}; vertical-align: top; white-space: nowrap; }
tr > :first-child, tr > :nth-child(7) { text-align: left; }
td:nth-child(7) { width: 32%; white-space: pre-wrap; word-break: break-word; }
`;

export type ChartImage = {title: string; dataUri: string};

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderRow(cellTagName: 'th' | 'td', cells: readonly string[]): string {
  return `<tr>${cells.map(cell => renderElement(cellTagName, cell)).join('')}</tr>`;
}

function renderTable({title, footnote, headers, rows}: ReportTable): string {
  if (rows.length === 0) {
    return '';
  }
  return `${renderElement('h2', title)}
<table>
<thead>${renderRow('th', headers)}</thead>
<tbody>${rows.map(cells => renderRow('td', cells)).join('\n')}</tbody>
</table>
${footnote ? renderElement('p', footnote) : ''}`;
}

function renderChart({title, dataUri}: ChartImage): string {
  return `${renderElement('h2', title)}<img src="${escapeHtml(dataUri)}" alt="${escapeHtml(title)}">`;
}

export function buildReportHtml(
  {range, readings, sessions}: ExportData,
  chartImage: ChartImage | null,
  localization: Localization,
): string {
  const {t, locale, formatDate} = localization;
  const subtitle = joinDetails(
    `${formatDate(parseLocalDate(range.startDate))} – ${formatDate(parseLocalDate(range.endDate))}`,
    t('trends.readingCount', {count: readings.length}),
    t('export.sessionCount', {count: sessions.length}),
  );
  return `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
${renderElement('title', t('export.report.title'))}
<style>${STYLESHEET}</style>
</head>
<body>
${renderElement('h1', t('export.report.title'))}
${renderElement('p', subtitle)}
${renderElement('p', t('notice.wellness'))}
${renderTable(createSummaryTable(readings, localization))}
${chartImage ? renderChart(chartImage) : ''}
${renderTable(createSessionTable(sessions, localization))}
${renderTable(createReadingTable(readings, localization))}
</body>
</html>`;
}
