import {findTags} from '../../src/storage/annotationRepository';
import {findDraft} from '../../src/storage/draftRepository';
import {findReading} from '../../src/storage/readingRepository';
import {openRecordStore} from '../../src/storage/RecordStore';
import {findLatestResonanceResult} from '../../src/storage/resonanceRepository';
import {findSession} from '../../src/storage/sessionRepository';
import {loadTrainingState} from '../../src/storage/trainingRepository';
import {createInMemoryDatabase} from '../fakes/createInMemoryDatabase';
import {listStoredReadings, seedReadings} from '../support/records';
import {readFixtureSql} from './fixtures/readFixtureSql';

it('migrates an empty database to version 2', async () => {
  const store = await openRecordStore(await createInMemoryDatabase());

  expect(await store.selectFirstRow('PRAGMA user_version')).toEqual({
    user_version: 2,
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

const openFixture = version => createInMemoryDatabase(readFixtureSql(version));

it('migrates a version 1 database whose draft is truncated', async () => {
  const database = await openFixture(1);
  await database.execute("UPDATE readingDraft SET draftJson = '{'");

  expect(
    await listStoredReadings(await openRecordStore(database)),
  ).toHaveLength(1);
});

describe.each([1, 2])('a version %i database', version => {
  it.each([
    [
      'reading',
      store => findReading(store, 'reading'),
      {
        rrRaw: [800, 850, 2500, 850, 800],
        gapIndexes: [4],
        qualityScore: 80,
        shortened: true,
        isExcludedFromBaseline: version === 2,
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
    [
      'draft',
      findDraft,
      {
        reading: {
          id: 'draft',
          rmssdMs: 28.867513459481287,
          isExcludedFromBaseline: false,
        },
        tags: {alcohol: 'no'},
      },
    ],
  ])('keeps its %s', async (_, runQuery, expected) => {
    const store = await openRecordStore(await openFixture(version));

    expect(await runQuery(store)).toMatchObject(expected);
  });
});
