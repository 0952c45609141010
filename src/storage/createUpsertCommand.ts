import type {SqlCommand, SqlValue} from './SqlDatabase';

/** table and the keys of row are SQL identifiers; booleans are bound as 0 or 1. */
export function createUpsertCommand(
  table: string,
  row: Record<string, SqlValue | boolean>,
): SqlCommand {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row).map(value =>
      typeof value === 'boolean' ? Number(value) : value,
    ),
  ];
}
