import * as v from 'valibot';
import {TAG_KINDS} from '../../domain/records/Annotation';
import {
  ID_SCHEMA,
  READING_SERIES_SCHEMA,
  READING_SUMMARY_SCHEMA,
  RESONANCE_BLOCKS_SCHEMA,
  SESSION_SCHEMA,
  TAGS_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '../../domain/records/recordSchemas';
import {RESONANCE_PACES_BPM} from '../../domain/training/resonance';
import {parseStoredJson} from '../../utils/parseStoredJson';

// These schemas describe table rows, so a valid row is inserted unchanged.

const FLAG_SCHEMA = v.pipe(
  v.picklist([0, 1]),
  v.transform(flag => flag === 1),
);

function createJsonTextSchema(schema: v.GenericSchema) {
  return v.pipe(
    v.string(),
    v.check(json => parseStoredJson(schema, json) !== null),
  );
}

const TAG_ROWS_SCHEMA = v.array(
  v.pipe(
    v.object({
      id: ID_SCHEMA,
      recordId: ID_SCHEMA,
      recordType: v.picklist(['reading', 'session']),
      kind: v.picklist(TAG_KINDS),
      value: v.string(),
    }),
    v.check(({kind, value}) => v.is(TAGS_SCHEMA, {[kind]: value})),
  ),
);

export const BACKUP_READING_SCHEMA = v.object({
  record: v.object({
    ...READING_SUMMARY_SCHEMA.entries,
    shortened: FLAG_SCHEMA,
    isExcludedFromBaseline: FLAG_SCHEMA,
  }),
  detailRows: v.strictTuple([
    v.object({
      readingId: ID_SCHEMA,
      seriesJson: createJsonTextSchema(READING_SERIES_SCHEMA),
    }),
  ]),
  tagRows: TAG_ROWS_SCHEMA,
});

export const BACKUP_SESSION_SCHEMA = v.object({
  record: v.object({...SESSION_SCHEMA.entries, sensorUsed: FLAG_SCHEMA}),
  detailRows: v.array(
    v.object({
      id: ID_SCHEMA,
      sessionId: ID_SCHEMA,
      date: TIMESTAMP_SCHEMA,
      blocksJson: createJsonTextSchema(RESONANCE_BLOCKS_SCHEMA),
      bestPaceBpm: v.nullable(v.picklist(RESONANCE_PACES_BPM)),
    }),
  ),
  tagRows: TAG_ROWS_SCHEMA,
});

export type BackupReading = v.InferOutput<typeof BACKUP_READING_SCHEMA>;
export type BackupSession = v.InferOutput<typeof BACKUP_SESSION_SCHEMA>;

/** The tables of `record` and `detailRows`, and the column that joins them. */
export type RecordTables = {
  recordTable: string;
  detailTable: string;
  foreignKey: string;
};

export const READING_TABLES: RecordTables = {
  recordTable: 'readings',
  detailTable: 'readingSeries',
  foreignKey: 'readingId',
};

export const SESSION_TABLES: RecordTables = {
  recordTable: 'sessions',
  detailTable: 'resonanceResults',
  foreignKey: 'sessionId',
};
