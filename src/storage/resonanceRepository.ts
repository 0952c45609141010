import {RESONANCE_BLOCKS_SCHEMA} from '../domain/records/recordSchemas';
import type {ResonanceResult} from '../domain/training/resonance';
import {parseStoredJson} from '../utils/parseStoredJson';
import type {RecordStore} from './RecordStore';
import {
  createUpsertCommand,
  type SqlCommand,
  type SqlValue,
} from './SqlDatabase';

type ResonanceRow = Omit<ResonanceResult, 'blocks'> & {blocksJson: string};

/** Omits a result whose `blocksJson` is invalid. */
async function selectResults(
  store: RecordStore,
  clauses: string,
  params: SqlValue[] = [],
): Promise<ResonanceResult[]> {
  const rows = await store.selectRows<ResonanceRow>(
    `SELECT * FROM resonanceResults ${clauses}`,
    params,
  );
  return rows.flatMap(({blocksJson, ...result}) => {
    const blocks = parseStoredJson(RESONANCE_BLOCKS_SCHEMA, blocksJson);
    return blocks ? [{...result, blocks}] : [];
  });
}

export async function findLatestResonanceResult(
  store: RecordStore,
): Promise<ResonanceResult | null> {
  // `unixepoch` applies the UTC offset in `date`.
  const results = await selectResults(
    store,
    'ORDER BY unixepoch(date) DESC LIMIT 1',
  );
  return results[0] ?? null;
}

/** Returns the results by session id. Only a completed sweep has an entry. */
export async function listResultsBySession(
  store: RecordStore,
  sessionIds: readonly string[],
): Promise<Map<string, ResonanceResult>> {
  const results = await selectResults(
    store,
    'WHERE sessionId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sessionIds)],
  );
  return new Map(results.map(result => [result.sessionId, result]));
}

export function createSaveResonanceResultCommand({
  blocks,
  ...result
}: ResonanceResult): SqlCommand {
  return createUpsertCommand('resonanceResults', {
    ...result,
    blocksJson: JSON.stringify(blocks),
  });
}
