import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// react-native-share's `FileProvider` covers the cache directory.
export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns a path in `EXPORT_DIRECTORY` at which no file exists. */
export async function prepareOutputPath(fileName: string): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await deletePath(path);
  return path;
}
