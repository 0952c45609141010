import {Emitter} from '../utils/Emitter';
import {SerialQueue} from '../utils/SerialQueue';
import {migrateDatabase} from './migrations';
import type {SqlCommand, SqlDatabase, SqlValue} from './SqlDatabase';

/** The handle through which the repositories read and write the database. */
export class RecordStore {
  private readonly changeEmitter = new Emitter();
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly database: SqlDatabase) {}

  /** Calls the listener once after each committed write. */
  subscribe = this.changeEmitter.subscribe;

  async selectRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    const {rows} = await this.database.execute(sql, params);
    return rows as Row[];
  }

  async selectFirstRow<Row>(
    sql: string,
    params: SqlValue[] = [],
  ): Promise<Row | null> {
    const rows = await this.selectRows<Row>(sql, params);
    return rows[0] ?? null;
  }

  /** Runs `runJob` after the queued writes, while no transaction is open. */
  runExclusively<Result>(
    runJob: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    return this.writeQueue.enqueueJob(() => runJob(this.database));
  }

  /**
   * Commits the result of `createCommands` atomically. Writes are serialized, so
   * rows that `createCommands` reads stay current until the commit. Calling
   * `writeBatch` from `createCommands` deadlocks.
   */
  writeBatch(
    createCommands: () => SqlCommand[] | Promise<SqlCommand[]>,
  ): Promise<void> {
    return this.writeQueue.enqueueJob(async () => {
      const commands = await createCommands();
      // op-sqlite rejects an empty batch.
      if (commands.length > 0) {
        await this.database.executeBatch(commands);
        this.changeEmitter.emit();
      }
    });
  }
}

export async function openRecordStore(
  database: SqlDatabase,
): Promise<RecordStore> {
  // Overwrites deleted rows, so that they cannot be recovered from the file.
  await database.execute('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
  return new RecordStore(database);
}
