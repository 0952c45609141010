import {RESONANCE_BLOCKS_SCHEMA} from '../domain/records/recordSchemas';
import type {ResonanceResult} from '../domain/training/resonance';
import {parseStoredJson} from '../utils/parseStoredJson';
import type {RecordStore} from './RecordStore';
import {createUpsertCommand, type SqlCommand} from './SqlDatabase';

type ResonanceRow = Omit<ResonanceResult, 'blocks'> & {blocksJson: string};

export async function findLatestResonanceResult(
  store: RecordStore,
): Promise<ResonanceResult | null> {
  // unixepoch applies the UTC offset in `date`.
  const row = await store.selectFirstRow<ResonanceRow>(
    'SELECT * FROM resonanceResults ORDER BY unixepoch(date) DESC LIMIT 1',
  );
  if (!row) {
    return null;
  }
  const {blocksJson, ...result} = row;
  const blocks = parseStoredJson(RESONANCE_BLOCKS_SCHEMA, blocksJson);
  return blocks && {...result, blocks};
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
