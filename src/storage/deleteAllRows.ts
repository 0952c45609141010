import type {RecordStore} from './RecordStore';
import type {SqlCommand} from './SqlDatabase';

/** Empties every table in one transaction and keeps the schema. */
export function deleteAllRows(store: RecordStore): Promise<void> {
  return store.writeBatch(async () => {
    const tables = await store.selectRows<{name: string}>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    return tables.map(({name}): SqlCommand => [`DELETE FROM ${name}`, []]);
  });
}
