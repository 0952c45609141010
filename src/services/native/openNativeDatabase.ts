import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import type {SqlDatabase} from '../../storage/SqlDatabase';

const DATABASE_NAME = 'lullbeat.sqlite';

export async function openNativeDatabase(): Promise<SqlDatabase> {
  if (Platform.OS === 'android') {
    // The manifest excludes all app data from cloud backups.
    return open({name: DATABASE_NAME});
  }
  const location = `${LibraryDirectoryPath}/Records`;
  await mkdir(location, {NSURLIsExcludedFromBackupKey: true});
  return open({name: DATABASE_NAME, location});
}
