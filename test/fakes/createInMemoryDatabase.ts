import initSqlJs from 'sql.js';
import {createSqlJsDatabase} from '../../dev/services/createSqlJsDatabase';
import {openRecordStore} from '../../src/storage/RecordStore';
import {InjectedError} from '../support/InjectedError';

export async function createInMemoryDatabase(initialSql = '') {
  const {Database} = await initSqlJs();
  return createSqlJsDatabase(new Database().run(initialSql));
}

export async function createInMemoryStore() {
  return openRecordStore(await createInMemoryDatabase());
}

export function failNextWrite(database) {
  jest
    .spyOn(database, 'executeBatch')
    .mockRejectedValueOnce(new InjectedError('SQLITE_FULL'));
}
