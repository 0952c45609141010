import {mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {openNativeDatabase} from '../../../src/services/native/openNativeDatabase';
import {setPlatform} from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

it.each([
  // op-sqlite throws for a location key whose value is undefined.
  ['android', {name: 'lullbeat.sqlite'}],
  ['ios', {name: 'lullbeat.sqlite', location: '/Library/Records'}],
])('opens the database on %s', async (platform, expectedOptions) => {
  setPlatform(platform);
  await openNativeDatabase();

  expect(open.mock.lastCall[0]).toStrictEqual(expectedOptions);
});

it('excludes the iOS directory from backups', async () => {
  setPlatform('ios');
  await openNativeDatabase();

  expect(mkdir).toHaveBeenCalledWith('/Library/Records', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
