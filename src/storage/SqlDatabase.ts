export type SqlValue = string | number | null;

/** `Fields` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends boolean ? number : Fields[Key];
};

/** One SQL statement and its bound parameters. */
export type SqlCommand = [sql: string, params: SqlValue[]];

export interface SqlDatabase {
  execute(sql: string, params?: SqlValue[]): Promise<{rows: unknown[]}>;
  /** Runs `commands` in one transaction. */
  executeBatch(commands: SqlCommand[]): Promise<unknown>;
}

type InsertRow = Record<string, SqlValue | boolean>;

/** `table` and the keys of `row` are SQL identifiers; booleans are bound as 0 or 1. */
export function createInsertCommand(
  table: string,
  row: InsertRow,
  conflictResolution: 'IGNORE' | 'REPLACE' = 'IGNORE',
): SqlCommand {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT OR ${conflictResolution} INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row).map(value =>
      typeof value === 'boolean' ? Number(value) : value,
    ),
  ];
}

export function createUpsertCommand(table: string, row: InsertRow): SqlCommand {
  return createInsertCommand(table, row, 'REPLACE');
}
