import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {BUILT_IN_PROTOCOL_IDS} from '../breathing/protocols';
import {QUALITY_GRADES} from '../hrv/quality';
import {READINESS_LIGHTS} from '../readiness/calculateReadiness';
import {RESONANCE_PACES_BPM, type ResonanceBlock} from '../training/resonance';
import type {TrainingState} from '../training/trainingProgram';
import {TAG_VALUES, type Tags} from './Annotation';
import {POSITIONS, type ReadingSeries, type ReadingSummary} from './Reading';
import {type Session, SESSION_MODES} from './Session';

const COUNT_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const MAGNITUDE_SCHEMA = v.pipe(v.number(), v.finite(), v.minValue(0));
export const ID_SCHEMA = v.pipe(v.string(), v.nonEmpty());

// The patterns alone accept a date such as 2027-02-31.
const isExistingDate = (text: string) => isValid(parseISO(text));

const LOCAL_DATE_SCHEMA = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate),
);
export const TIMESTAMP_SCHEMA = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(isExistingDate),
);

const RECORD_ENTRIES = {
  id: ID_SCHEMA,
  startedAt: TIMESTAMP_SCHEMA,
  startedAtEpochMs: COUNT_SCHEMA,
  localDate: LOCAL_DATE_SCHEMA,
  localHour: v.pipe(COUNT_SCHEMA, v.maxValue(23)),
  durationSec: COUNT_SCHEMA,
  note: v.string(),
};

export const READING_SUMMARY_SCHEMA = v.object({
  ...RECORD_ENTRIES,
  position: v.picklist(POSITIONS),
  artefactCount: COUNT_SCHEMA,
  qualityScore: v.pipe(COUNT_SCHEMA, v.maxValue(100)),
  qualityGrade: v.picklist(QUALITY_GRADES),
  rmssdMs: MAGNITUDE_SCHEMA,
  lnRmssd: MAGNITUDE_SCHEMA,
  sdnnMs: MAGNITUDE_SCHEMA,
  hrMax: COUNT_SCHEMA,
  hrMean: MAGNITUDE_SCHEMA,
  hrMin: COUNT_SCHEMA,
  readiness: v.picklist([...READINESS_LIGHTS, 'none']),
  shortened: v.boolean(),
  isExcludedFromBaseline: v.boolean(),
  sensorId: v.string(),
}) satisfies v.GenericSchema<ReadingSummary>;

export const READING_SERIES_SCHEMA = v.object({
  rrRaw: v.array(v.number()),
  rrClean: v.array(v.number()),
  gapIndexes: v.array(COUNT_SCHEMA),
  artefactIndexes: v.array(COUNT_SCHEMA),
}) satisfies v.GenericSchema<ReadingSeries>;

export const TAGS_SCHEMA: v.GenericSchema<unknown, Tags> = v.partial(
  v.strictObject({
    sleep: v.picklist(TAG_VALUES.sleep),
    alcohol: v.picklist(TAG_VALUES.alcohol),
    training: v.picklist(TAG_VALUES.training),
    stress: v.picklist(TAG_VALUES.stress),
  }),
);

export const RESONANCE_BLOCKS_SCHEMA = v.array(
  v.object({
    paceBpm: v.picklist(RESONANCE_PACES_BPM),
    meanSwingBpm: v.nullable(MAGNITUDE_SCHEMA),
    isFlagged: v.boolean(),
    // Absent in results of schema version 1.
    isInterrupted: v.optional(v.boolean(), false),
  }),
) satisfies v.GenericSchema<unknown, ResonanceBlock[]>;

export const SESSION_SCHEMA = v.object({
  ...RECORD_ENTRIES,
  protocolId: v.picklist([...BUILT_IN_PROTOCOL_IDS, 'paced']),
  paceBpm: MAGNITUDE_SCHEMA,
  mode: v.picklist(SESSION_MODES),
  breathCount: COUNT_SCHEMA,
  meanSwingBpm: v.nullable(MAGNITUDE_SCHEMA),
  sensorUsed: v.boolean(),
}) satisfies v.GenericSchema<Session>;

export const TRAINING_STATE_SCHEMA = v.object({
  startDate: v.nullable(LOCAL_DATE_SCHEMA),
  streakDays: COUNT_SCHEMA,
  lastDoneDate: v.nullable(LOCAL_DATE_SCHEMA),
  resonancePaceBpm: v.nullable(v.picklist(RESONANCE_PACES_BPM)),
}) satisfies v.GenericSchema<TrainingState>;
