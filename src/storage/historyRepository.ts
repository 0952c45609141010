import type {RecordType, Tag, Tags} from '../domain/records/Annotation';
import type {ReadingSummary} from '../domain/records/Reading';
import type {Session} from '../domain/records/Session';
import type {DateRange} from '../domain/time/localDate';
import type {ResonanceResult} from '../domain/training/resonance';
import {listTagsByRecord} from './annotationRepository';
import {selectReadings} from './readingRepository';
import type {RecordStore} from './RecordStore';
import {listResultsBySession} from './resonanceRepository';
import {selectSessions} from './sessionRepository';
import type {SqlCommand, SqlValue} from './SqlDatabase';

export type HistoryFilter = {
  recordType: RecordType | 'all';
  dateRange: DateRange | null;
  tag: Tag | null;
};

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  recordType: 'all',
  dateRange: null,
  tag: null,
};

type TypedRecord =
  | {recordType: 'reading'; record: ReadingSummary}
  | {recordType: 'session'; record: Session};

export type HistoryEntry = TypedRecord & {
  tags: Tags;
  /** Non-null for a completed sweep. */
  sweepResult: ResonanceResult | null;
};

export type HistoryPage = {entries: HistoryEntry[]; hasMore: boolean};

/** The sort key of a record; `id` orders records with the same start time. */
type Cursor = {startedAtEpochMs: number; id: string};

function createPageClauses(
  {dateRange, tag}: HistoryFilter,
  limit: number,
  cursor?: Cursor,
): SqlCommand {
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];
  if (cursor) {
    conditions.push('(startedAtEpochMs, id) < (?, ?)');
    params.push(cursor.startedAtEpochMs, cursor.id);
  }
  if (dateRange) {
    conditions.push('localDate BETWEEN ? AND ?');
    params.push(dateRange.startDate, dateRange.endDate);
  }
  if (tag) {
    conditions.push(
      'EXISTS (SELECT 1 FROM tags WHERE recordId = record.id AND kind = ? AND value = ?)',
    );
    params.push(tag.kind, tag.value);
  }
  return [
    `WHERE ${conditions.join(' AND ')} ORDER BY startedAtEpochMs DESC, id DESC LIMIT ?`,
    [...params, limit],
  ];
}

function compareNewestFirst(left: Cursor, right: Cursor): number {
  return (
    right.startedAtEpochMs - left.startedAtEpochMs ||
    (left.id < right.id ? 1 : -1)
  );
}

/** Returns up to `pageSize` records that are older than `cursor`, newest first. */
export async function listHistoryPage(
  store: RecordStore,
  filter: HistoryFilter,
  pageSize: number,
  cursor?: Cursor,
): Promise<HistoryPage> {
  // The extra row shows whether another page exists.
  const clauses = createPageClauses(filter, pageSize + 1, cursor);
  const readings =
    filter.recordType === 'session'
      ? []
      : await selectReadings(store, ...clauses);
  const sessions =
    filter.recordType === 'reading'
      ? []
      : await selectSessions(store, ...clauses);
  const records = [
    ...readings.map((record): TypedRecord => ({recordType: 'reading', record})),
    ...sessions.map((record): TypedRecord => ({recordType: 'session', record})),
  ].sort((left, right) => compareNewestFirst(left.record, right.record));

  const pageRecords = records.slice(0, pageSize);
  const recordIds = pageRecords.map(({record}) => record.id);
  const tagsByRecordId = await listTagsByRecord(store, recordIds);
  const resultsBySessionId = await listResultsBySession(store, recordIds);
  return {
    entries: pageRecords.map(entry => ({
      ...entry,
      tags: tagsByRecordId.get(entry.record.id) ?? {},
      sweepResult: resultsBySessionId.get(entry.record.id) ?? null,
    })),
    hasMore: records.length > pageSize,
  };
}
