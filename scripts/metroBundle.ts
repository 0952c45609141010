import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {getPackageName} from './getPackageName';

export const PLATFORMS = ['android', 'ios'];

/** Writes the release bundle of `platform` and its source map to build/. */
export function buildBundle(platform: string): void {
  mkdirSync('build', {recursive: true});
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=build/${platform}.js`,
      `--sourcemap-output=build/${platform}.js.map`,
    ],
    {stdio: 'inherit'},
  );
}

/** Reads the output of `buildBundle`. The paths are relative to the project root. */
export function listBundledPaths(platform: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`build/${platform}.js.map`, 'utf8'),
  );
  return sourceMap.sources.map(path => relative('.', path));
}

export function listBundledPackageNames(platform: string): string[] {
  const names = listBundledPaths(platform).flatMap(
    path => getPackageName(path) ?? [],
  );
  return [...new Set(names)];
}
