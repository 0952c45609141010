import {moveFile, read, stat, unlink} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  type DatabaseFiles,
  type FileCopy,
  SQLITE_HEADER_LENGTH,
} from '../DatabaseFiles';
import {decodeBytes} from './decodeBytes';
import {deletePath, EXPORT_DIRECTORY, prepareOutputPath} from './exportCache';

const COPY_FILE_NAME = 'restore.sqlite';

function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function createCopy(uri: string): Promise<FileCopy> {
  const path = await prepareOutputPath(COPY_FILE_NAME);
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // `keepLocalCopy` creates a random directory. The export cache is cleared at
  // launch, which removes the copy after process termination too.
  const localPath = toPath(copy.localUri);
  try {
    await moveFile(localPath, path);
  } finally {
    await unlink(localPath.slice(0, localPath.lastIndexOf('/')));
  }
  return {
    sizeBytes: (await stat(path)).size,
    header: decodeBytes(await read(path, SQLITE_HEADER_LENGTH, 0, 'base64')),
    openDatabase: () =>
      open({name: COPY_FILE_NAME, location: EXPORT_DIRECTORY}),
  };
}

async function deleteCopies(uri: string): Promise<void> {
  await deletePath(`${EXPORT_DIRECTORY}/${COPY_FILE_NAME}`);
  if (Platform.OS === 'ios') {
    // In 'import' mode, `uri` is a copy in the app's temporary directory.
    await deletePath(toPath(uri));
  }
}

export const nativeDatabaseFiles: DatabaseFiles = {
  async copyDatabase(database, fileName) {
    const path = await prepareOutputPath(fileName);
    await database.execute('VACUUM INTO ?', [path]);
    return path;
  },

  async pickFile() {
    try {
      const [{uri, size}] = await pick({
        mode: 'import',
        type: [types.allFiles],
      });
      return {
        sizeBytes: size,
        createCopy: () => createCopy(uri),
        deleteCopies: () => deleteCopies(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
