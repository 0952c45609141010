import {readFileSync} from 'node:fs';
import {findTags} from '../../src/storage/annotationRepository';
import {findDraft} from '../../src/storage/draftRepository';
import {findReading} from '../../src/storage/readingRepository';
import {openRecordStore} from '../../src/storage/RecordStore';
import {findLatestResonanceResult} from '../../src/storage/resonanceRepository';
import {findSession} from '../../src/storage/sessionRepository';
import {loadTrainingState} from '../../src/storage/trainingRepository';
import {createInMemoryDatabase} from '../fakes/createInMemoryDatabase';
import {listStoredReadings, seedReadings} from '../support/records';

it('migrates an empty database to version 1', async () => {
  const store = await openRecordStore(await createInMemoryDatabase());

  expect(await store.selectFirstRow('PRAGMA user_version')).toEqual({
    user_version: 1,
  });
});

it('keeps records when the database is opened again', async () => {
  const database = await createInMemoryDatabase();
  const readings = await seedReadings(await openRecordStore(database), [{}]);

  expect(await listStoredReadings(await openRecordStore(database))).toEqual(
    readings,
  );
});

it('refuses a database from a newer release', async () => {
  const database = await createInMemoryDatabase();
  await database.execute('PRAGMA user_version = 99');

  await expect(openRecordStore(database)).rejects.toThrow('got 99');
});

it.each([
  [
    'reading',
    store => findReading(store, 'reading'),
    {
      rrRaw: [800, 850, 2500, 850, 800],
      gapIndexes: [4],
      qualityScore: 80,
      shortened: true,
      note: 'müde 😴',
    },
  ],
  ['tags', store => findTags(store, 'reading'), {sleep: '2'}],
  [
    'session',
    store => findSession(store, 'session'),
    {mode: 'training', durationSec: 300, meanSwingBpm: 12.5},
  ],
  [
    'training state',
    loadTrainingState,
    {streakDays: 1, lastDoneDate: '2027-01-04', resonancePaceBpm: 5.5},
  ],
  ['resonance result', findLatestResonanceResult, {bestPaceBpm: 5.5}],
  ['draft', findDraft, {reading: {id: 'draft'}, tags: {alcohol: 'no'}}],
])('reads the %s of a version 1 database', async (_, runQuery, expected) => {
  const database = await createInMemoryDatabase(
    readFileSync(`${__dirname}/fixtures/version1.sql`, 'utf8'),
  );

  expect(await runQuery(await openRecordStore(database))).toMatchObject(
    expected,
  );
});
