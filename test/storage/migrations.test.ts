import {openRecordStore} from '../../src/storage/RecordStore';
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
