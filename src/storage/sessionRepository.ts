import type {Session} from '../domain/records/Session';
import type {DateRange, LocalDate} from '../domain/time/localDate';
import type {RecordStore} from './RecordStore';
import {
  createUpsertCommand,
  type SqlCommand,
  type SqlRow,
  type SqlValue,
} from './SqlDatabase';

type SessionRow = SqlRow<Session>;

/** `clauses` is the SQL after FROM; the table has the alias `record`. */
export async function selectSessions(
  store: RecordStore,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Session[]> {
  const rows = await store.selectRows<SessionRow>(
    `SELECT * FROM sessions AS record ${clauses}`,
    params,
  );
  return rows.map(row => ({...row, sensorUsed: row.sensorUsed === 1}));
}

export async function findSession(
  store: RecordStore,
  id: string,
): Promise<Session | null> {
  const sessions = await selectSessions(store, 'WHERE id = ?', [id]);
  return sessions[0] ?? null;
}

/** Ignores sessions dated after `maxDate`. */
export async function findLatestSession(
  store: RecordStore,
  maxDate: LocalDate,
): Promise<Session | null> {
  const sessions = await selectSessions(
    store,
    'INDEXED BY sessionsByTime WHERE localDate <= ? ORDER BY startedAtEpochMs DESC LIMIT 1',
    [maxDate],
  );
  return sessions[0] ?? null;
}

/** Returns the oldest session first. */
export function listSessionsByDate(
  store: RecordStore,
  {startDate, endDate}: DateRange,
): Promise<Session[]> {
  return selectSessions(
    store,
    'WHERE localDate BETWEEN ? AND ? ORDER BY startedAtEpochMs',
    [startDate, endDate],
  );
}

export function createSaveSessionCommand(session: Session): SqlCommand {
  return createUpsertCommand('sessions', session);
}

export function createDeleteSessionCommands(id: string): SqlCommand[] {
  return [
    ['DELETE FROM sessions WHERE id = ?', [id]],
    ['DELETE FROM resonanceResults WHERE sessionId = ?', [id]],
  ];
}
