import {v4 as createUuid} from 'uuid';
import {BUILT_IN_PROTOCOL_IDS} from '../src/domain/breathing/protocols';
import {
  createPacedPlan,
  createProtocolPlan,
  getPlanDurationMs,
  type SessionPlan,
} from '../src/domain/breathing/SessionPlan';
import {assessReading} from '../src/domain/readiness/assessReading';
import {TAG_VALUES, type Tags} from '../src/domain/records/Annotation';
import {createReading} from '../src/domain/records/createReading';
import {createSession} from '../src/domain/records/createSession';
import type {Reading} from '../src/domain/records/Reading';
import type {Session} from '../src/domain/records/Session';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../src/domain/time/localDate';
import {
  getTrainingProgress,
  updateTrainingStreak,
} from '../src/domain/training/trainingProgram';
import {createReplaceTagsCommands} from '../src/storage/annotationRepository';
import {createSaveReadingCommands} from '../src/storage/readingRepository';
import type {RecordStore} from '../src/storage/RecordStore';
import {createSaveSessionCommand} from '../src/storage/sessionRepository';
import type {SqlCommand} from '../src/storage/SqlDatabase';
import {
  createSaveTrainingStateCommand,
  loadTrainingState,
} from '../src/storage/trainingRepository';
import {createRandom, pickValue, type RandomGenerator} from './createRandom';
import {generateRestingBeats} from './strap/beatGenerators';
import {FAKE_STRAP} from './strap/FakeStrapSource';

const READING_MS = 120_000;

// Returns a random minute of `hour` on `date`, at most `Date.now()`.
function pickStartEpochMs(
  date: LocalDate,
  hour: number,
  getRandom: RandomGenerator,
): number {
  return Math.min(
    parseLocalDate(date).setHours(hour, getRandom() * 60),
    Date.now(),
  );
}

function createSampleTags(getRandom: RandomGenerator): Tags {
  return {
    sleep: pickValue(TAG_VALUES.sleep, getRandom),
    alcohol: getRandom() < 0.2 ? 'yes' : undefined,
    training:
      getRandom() < 0.5 ? pickValue(TAG_VALUES.training, getRandom) : undefined,
  };
}

function createSampleReading(
  date: LocalDate,
  tags: Tags,
  getRandom: RandomGenerator,
): Reading {
  const meanRrMs = 950 + 120 * getRandom();
  const amplitudeMs =
    36 + 2 * Number(tags.sleep) + 16 * getRandom() - (tags.alcohol ? 12 : 0);
  const beats = generateRestingBeats(meanRrMs, amplitudeMs, getRandom);
  const reading = createReading({
    id: createUuid(),
    startedAtEpochMs: pickStartEpochMs(
      date,
      getRandom() < 0.85 ? 6 : 18,
      getRandom,
    ),
    position: 'lying',
    sensorId: FAKE_STRAP.id,
    rrRaw: Array.from(
      {length: READING_MS / meanRrMs},
      () => beats.next().value,
    ),
    gapIndexes: [],
    shortened: false,
    recordedMs: READING_MS,
  });
  if (!reading) {
    throw new Error(`createReading returned null for date=${date}`);
  }
  return reading;
}

function createSampleSession(
  plan: SessionPlan,
  startedAtEpochMs: number,
  meanSwingBpm: number | null,
): Session {
  return createSession(plan, {
    id: createUuid(),
    startedAtEpochMs,
    elapsedMs: getPlanDurationMs(plan),
    meanSwingBpm,
    sensorUsed: meanSwingBpm !== null,
  });
}

/** Stores one reading and two sessions for each of `dayCount` dates that end today. */
export async function seedSampleHistory(
  store: RecordStore,
  dayCount: number,
  seed = 7,
): Promise<void> {
  const getRandom = createRandom(seed);
  const readings: Reading[] = [];
  const commands: SqlCommand[] = [];
  let trainingState = await loadTrainingState(store);

  for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset++) {
    const date = addLocalDays(toLocalDate(Date.now()), dayOffset);
    const tags = createSampleTags(getRandom);
    const reading = createSampleReading(date, tags, getRandom);
    const {readiness} = assessReading(reading, readings.slice(-31));
    readings.push(reading);

    const {goalMin, paceBpm} = getTrainingProgress(trainingState, date, 0);
    const trainingPlan = createPacedPlan(
      'training',
      paceBpm,
      dayOffset === 0 ? 3 : goalMin,
    );
    const trainingSession = createSampleSession(
      trainingPlan,
      pickStartEpochMs(date, 7, getRandom),
      10 + 10 * getRandom(),
    );
    const freePlan = createProtocolPlan(
      pickValue(BUILT_IN_PROTOCOL_IDS, getRandom),
      5,
    );
    trainingState = updateTrainingStreak(
      trainingState,
      date,
      trainingSession.durationSec,
    );

    commands.push(
      ...createSaveReadingCommands({...reading, readiness}),
      ...createReplaceTagsCommands(
        {recordType: 'reading', recordId: reading.id},
        tags,
      ),
      createSaveSessionCommand(trainingSession),
      createSaveSessionCommand(
        createSampleSession(
          freePlan,
          pickStartEpochMs(date, 21, getRandom),
          null,
        ),
      ),
    );
  }
  await store.writeBatch(() => [
    ...commands,
    createSaveTrainingStateCommand(trainingState),
  ]);
}
