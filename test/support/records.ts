import {v4 as createUuid} from 'uuid';
import {
  createPacedPlan,
  createProtocolPlan,
} from '../../src/domain/breathing/SessionPlan';
import {createReading} from '../../src/domain/records/createReading';
import {createSession} from '../../src/domain/records/createSession';
import {RESONANCE_PACES_BPM} from '../../src/domain/training/resonance';
import {createReplaceTagsCommands} from '../../src/storage/annotationRepository';
import {createSaveDraftCommand} from '../../src/storage/draftRepository';
import {findReading, selectReadings} from '../../src/storage/readingRepository';
import {selectSessions} from '../../src/storage/sessionRepository';
import {saveReading} from '../../src/tasks/records/saveReading';
import {saveSession} from '../../src/tasks/records/saveSession';
import {DAY_MS} from './clock';

/** Builds a good reading whose intervals alternate by `rmssdMs`. */
export function buildReading({
  rmssdMs = 50,
  daysAgo = 0,
  time = Date.now() - daysAgo * DAY_MS,
  ...overrides
} = {}) {
  const reading = createReading({
    id: createUuid(),
    startedAtEpochMs: new Date(time).getTime(),
    position: 'lying',
    sensorId: 'strap',
    rrRaw: Array.from(
      {length: 60},
      (_, index) => 1000 + (index % 2) * Math.round(rmssdMs),
    ),
    gapIndexes: [],
    shortened: false,
    recordedMs: 60_000,
  });
  return {...reading, rmssdMs, ...overrides};
}

export function buildSession({
  mode = 'free',
  durationSec = 60,
  time = Date.now(),
  ...overrides
} = {}) {
  const plan =
    mode === 'free'
      ? createProtocolPlan('box', 30)
      : createPacedPlan(mode, 6, 30);
  const session = createSession(plan, {
    id: createUuid(),
    startedAtEpochMs: new Date(time).getTime(),
    elapsedMs: durationSec * 1000,
    meanSwingBpm: null,
    sensorUsed: false,
  });
  return {...session, ...overrides};
}

/** Saves one reading per entry of `readingOptions` and returns them. */
export async function seedReadings(store, readingOptions) {
  const readings = [];
  for (const {tags = {}, ...options} of readingOptions) {
    const reading = buildReading(options);
    await saveReading(store, {reading, tags});
    readings.push(reading);
  }
  return readings;
}

export async function seedSessions(store, sessionOptions) {
  for (const {tags = {}, ...options} of sessionOptions) {
    const session = buildSession(options);
    await saveSession(store, session);
    await store.writeBatch(() =>
      createReplaceTagsCommands(
        {recordType: 'session', recordId: session.id},
        tags,
      ),
    );
  }
}

export function seedDraft(store, readingOptions) {
  return store.writeBatch(() => [
    createSaveDraftCommand({reading: buildReading(readingOptions), tags: {}}),
  ]);
}

/** Returns the rows of every table by table name, ordered by primary key. */
export async function dumpTables(store) {
  const tables = await store.selectRows(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const {name} of tables) {
    rowsByTable[name] = await store.selectRows(
      `SELECT * FROM ${name} ORDER BY 1`,
    );
  }
  return rowsByTable;
}

/** Returns reading options for consecutive days that end yesterday. */
export function createDailyReadings(rmssdValuesMs) {
  return rmssdValuesMs.map((rmssdMs, index) => ({
    rmssdMs,
    daysAgo: rmssdValuesMs.length - index,
  }));
}

export async function listStoredReadings(store) {
  const summaries = await selectReadings(store, 'ORDER BY startedAtEpochMs');
  return Promise.all(summaries.map(({id}) => findReading(store, id)));
}

export function listStoredSessions(store) {
  return selectSessions(store, 'ORDER BY startedAtEpochMs');
}

/** Every block is flagged when `bestPaceBpm` is null. */
export function seedResonanceResult(store, bestPaceBpm, sessionOptions) {
  const blocks = RESONANCE_PACES_BPM.map(paceBpm => ({
    paceBpm,
    meanSwingBpm: paceBpm === bestPaceBpm ? 20 : 10,
    isFlagged: bestPaceBpm === null,
  }));
  return saveSession(
    store,
    buildSession({mode: 'resonance', durationSec: 600, ...sessionOptions}),
    {blocks, bestPaceBpm},
  );
}
