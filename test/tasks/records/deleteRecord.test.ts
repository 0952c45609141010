import {deleteRecord} from '../../../src/tasks/records/deleteRecord';
import {createInMemoryStore} from '../../fakes/createInMemoryDatabase';
import {
  dumpTables,
  seedReadings,
  seedResonanceResult,
  seedSessions,
} from '../../support/records';

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
});

describe('among other records', () => {
  let expectedTables;
  beforeEach(async () => {
    await seedReadings(store, [{tags: {sleep: '1'}, note: 'Other reading'}]);
    await seedSessions(store, [{tags: {stress: '5'}, note: 'Other session'}]);
    await seedResonanceResult(store, 6);
    expectedTables = await dumpTables(store);
  });

  it('deletes only the rows of the reading', async () => {
    await seedReadings(store, [{id: 'reading', tags: {sleep: '3'}}]);
    await deleteRecord(store, {recordType: 'reading', recordId: 'reading'});

    expect(await dumpTables(store)).toEqual(expectedTables);
  });

  it('deletes only the rows of the session', async () => {
    await seedSessions(store, [{id: 'session', tags: {stress: '2'}}]);
    await deleteRecord(store, {recordType: 'session', recordId: 'session'});

    expect(await dumpTables(store)).toEqual(expectedTables);
  });

  it('deletes a sweep with its result', async () => {
    await seedResonanceResult(store, 5, {id: 'sweep'});
    await deleteRecord(store, {recordType: 'session', recordId: 'sweep'});

    expect(await dumpTables(store)).toEqual(expectedTables);
  });
});
