import {deleteRecord} from '../../../src/tasks/records/deleteRecord';
import {saveAnnotation} from '../../../src/tasks/records/saveAnnotation';
import {saveSession} from '../../../src/tasks/records/saveSession';
import {createInMemoryStore} from '../../fakes/createInMemoryDatabase';
import {
  buildSession,
  createDailyReadings,
  listStoredReadings,
  seedReadings,
} from '../../support/records';

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
});

it.each(['readings', 'readingSeries', 'tags'])(
  "deletes a reading's rows from %s",
  async table => {
    await seedReadings(store, [{id: 'reading', tags: {sleep: '3'}}]);
    await deleteRecord(store, {recordType: 'reading', recordId: 'reading'});

    expect(await store.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

it.each(['sessions', 'tags'])(
  "deletes a session's rows from %s",
  async table => {
    const record = {recordType: 'session', recordId: 'session'};
    await saveSession(store, buildSession({id: 'session'}));
    await saveAnnotation(store, record, {tags: {stress: '2'}, note: ''});
    await deleteRecord(store, record);

    expect(await store.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

it('recomputes the stored readiness of later readings', async () => {
  const getLatestReadiness = async () =>
    (await listStoredReadings(store)).at(-1).readiness;
  const [outlier] = await seedReadings(
    store,
    createDailyReadings([10, 50, 51, 49, 50, 50, 40]),
  );
  expect(await getLatestReadiness()).toBe('green');

  await deleteRecord(store, {recordType: 'reading', recordId: outlier.id});

  expect(await getLatestReadiness()).toBe('red');
});
