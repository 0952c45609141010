export type SqlValue = string | number | null;

/** One SQL statement and its bound parameters. */
export type SqlCommand = [sql: string, params: SqlValue[]];

export interface SqlDatabase {
  execute(sql: string, params?: SqlValue[]): Promise<{rows: unknown[]}>;
  /** Runs commands in one transaction. */
  executeBatch(commands: SqlCommand[]): Promise<unknown>;
}
