import {createSaveSessionCommand} from '../../src/storage/sessionRepository';
import {createInMemoryStore} from '../fakes/createInMemoryDatabase';
import {buildSession, listStoredSessions} from '../support/records';

const INVALID_COMMAND = ['INSERT INTO missingTable VALUES (1)', []];
const createInsertCommand = () => createSaveSessionCommand(buildSession());

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
});

it('rolls back a batch that contains a failing command', async () => {
  await expect(
    store.writeBatch(() => [createInsertCommand(), INVALID_COMMAND]),
  ).rejects.toThrow('missingTable');

  expect(await listStoredSessions(store)).toEqual([]);
});

it('accepts a write after a failed one', async () => {
  await store.writeBatch(() => [INVALID_COMMAND]).catch(() => {});
  await store.writeBatch(() => [createInsertCommand()]);

  expect(await listStoredSessions(store)).toHaveLength(1);
});

it('notifies subscribers once per batch', async () => {
  const listener = jest.fn();
  store.subscribe(listener);
  await store.writeBatch(() => [createInsertCommand(), createInsertCommand()]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('commits a write before the next one reads', async () => {
  let observedSessions;
  store.writeBatch(() => [createInsertCommand()]);
  await store.writeBatch(async () => {
    observedSessions = await listStoredSessions(store);
    return [createInsertCommand()];
  });

  expect(observedSessions).toHaveLength(1);
});

it('enables secure_delete', async () => {
  expect(await store.selectFirstRow('PRAGMA secure_delete')).toEqual({
    secure_delete: 1,
  });
});
