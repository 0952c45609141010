import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {nativeDatabaseFiles} from '../../../src/services/native/nativeDatabaseFiles';
import {createInMemoryDatabase} from '../../fakes/createInMemoryDatabase';
import {readFixtureSql} from '../../storage/fixtures/readFixtureSql';
import {setPlatform} from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: async () => 'U1FM',
  stat: async () => ({size: 3}),
  unlink: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(async () => [{uri: 'file:///inbox/my%20backup', size: 3}]),
  keepLocalCopy: jest.fn(async () => [
    {status: 'success', localUri: 'file:///cache/random/restore.sqlite'},
  ]),
}));

const copyPickedFile = async () =>
  (await nativeDatabaseFiles.pickFile()).createCopy();

it('copies a database with its schema version through VACUUM INTO', async () => {
  const database = await createInMemoryDatabase(readFixtureSql(1));
  // The in-memory file system of sql.js has no /cache/exports.
  const execute = (sql, [path]) =>
    database.execute(sql, [path.replace('/cache/exports', '')]);
  await nativeDatabaseFiles.copyDatabase({execute}, 'backup.sqlite');
  await database.execute("ATTACH '/backup.sqlite' AS backup");

  expect(await database.execute('PRAGMA backup.user_version')).toEqual({
    rows: [{user_version: 1}],
  });
});

it('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await nativeDatabaseFiles.pickFile()).toBeNull();
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(copyPickedFile()).rejects.toThrow('ENOSPC');
});

it('reads the size and header of the copy', async () => {
  expect(await copyPickedFile()).toMatchObject({
    sizeBytes: 3,
    header: Uint8Array.of(83, 81, 76),
  });
});

it('opens the file that it moved into the export cache', async () => {
  (await copyPickedFile()).openDatabase();
  const [{location, name}] = open.mock.lastCall;

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/random/restore.sqlite',
    `${location}/${name}`,
  );
});

it("deletes the picker's directory", async () => {
  await copyPickedFile();

  expect(unlink).toHaveBeenLastCalledWith('/cache/random');
});

it.each([
  ['android', ['/cache/exports/restore.sqlite']],
  ['ios', ['/cache/exports/restore.sqlite', '/inbox/my backup']],
])('on %s deletes the copies %j', async (platform, expectedPaths) => {
  setPlatform(platform);
  await (await nativeDatabaseFiles.pickFile()).deleteCopies();

  expect(unlink.mock.calls.flat()).toEqual(expectedPaths);
});
