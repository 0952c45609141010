import type {SqlCommand, SqlDatabase} from './SqlDatabase';

// The entry at index n upgrades schema version n to n + 1. Released entries
// are immutable: append a new one for each schema change.
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE readings (
      id TEXT PRIMARY KEY NOT NULL,
      startedAt TEXT NOT NULL,
      startedAtEpochMs INTEGER NOT NULL,
      localDate TEXT NOT NULL,
      localHour INTEGER NOT NULL,
      durationSec INTEGER NOT NULL,
      position TEXT NOT NULL,
      artefactCount INTEGER NOT NULL,
      qualityScore INTEGER NOT NULL,
      qualityGrade TEXT NOT NULL,
      rmssdMs REAL NOT NULL,
      lnRmssd REAL NOT NULL,
      sdnnMs REAL NOT NULL,
      hrMax INTEGER NOT NULL,
      hrMean REAL NOT NULL,
      hrMin INTEGER NOT NULL,
      readiness TEXT NOT NULL,
      shortened INTEGER NOT NULL,
      sensorId TEXT NOT NULL,
      note TEXT NOT NULL
    )`,
    'CREATE INDEX readingsByTime ON readings (startedAtEpochMs, id)',
    'CREATE INDEX readingsByDate ON readings (localDate)',
    `CREATE TABLE readingSeries (
      readingId TEXT PRIMARY KEY NOT NULL,
      seriesJson TEXT NOT NULL
    )`,
    `CREATE TABLE readingDraft (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      draftJson TEXT NOT NULL
    )`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY NOT NULL,
      startedAt TEXT NOT NULL,
      startedAtEpochMs INTEGER NOT NULL,
      localDate TEXT NOT NULL,
      localHour INTEGER NOT NULL,
      protocolId TEXT NOT NULL,
      paceBpm REAL NOT NULL,
      mode TEXT NOT NULL,
      durationSec INTEGER NOT NULL,
      breathCount INTEGER NOT NULL,
      meanSwingBpm REAL,
      sensorUsed INTEGER NOT NULL,
      note TEXT NOT NULL
    )`,
    'CREATE INDEX sessionsByTime ON sessions (startedAtEpochMs, id)',
    'CREATE INDEX sessionsByDate ON sessions (localDate)',
    `CREATE TABLE tags (
      id TEXT PRIMARY KEY NOT NULL,
      recordId TEXT NOT NULL,
      recordType TEXT NOT NULL,
      kind TEXT NOT NULL,
      value TEXT NOT NULL,
      UNIQUE (recordId, kind)
    )`,
    `CREATE TABLE trainingState (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      startDate TEXT,
      streakDays INTEGER NOT NULL,
      lastDoneDate TEXT,
      resonancePaceBpm REAL
    )`,
    `CREATE TABLE resonanceResults (
      id TEXT PRIMARY KEY NOT NULL,
      sessionId TEXT NOT NULL UNIQUE,
      date TEXT NOT NULL,
      blocksJson TEXT NOT NULL,
      bestPaceBpm REAL
    )`,
  ],
  [
    'ALTER TABLE readings ADD COLUMN isExcludedFromBaseline INTEGER NOT NULL DEFAULT 0',
    `UPDATE readingDraft
     SET draftJson = json_set(draftJson, '$.reading.isExcludedFromBaseline', json('false'))
     WHERE json_valid(draftJson)`,
    'CREATE INDEX sessionsByMode ON sessions (mode, startedAtEpochMs)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function loadSchemaVersion(
  database: SqlDatabase,
): Promise<number> {
  const {rows} = await database.execute('PRAGMA user_version');
  return (rows as [{user_version: number}])[0].user_version;
}

/** Applies each pending migration in a transaction of its own. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const storedVersion = await loadSchemaVersion(database);
  if (storedVersion > SCHEMA_VERSION) {
    throw new RangeError(
      `user_version must be at most ${SCHEMA_VERSION}, got ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < SCHEMA_VERSION; version++) {
    const statements = [
      ...MIGRATIONS[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.executeBatch(statements.map((sql): SqlCommand => [sql, []]));
  }
}
