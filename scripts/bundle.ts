// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const MAX_BYTECODE_MB = 4.5;
const TOOLING_PATH_PATTERN =
  /^(dev|test|scripts|node_modules[\\/](sql\.js|react-native-web|react-dom))[\\/]/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBytecode(platform: string): void {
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
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-O',
      // Both release builds pass this flag, which omits debug information.
      '-output-source-map',
      '-emit-binary',
      '-out',
      `build/${platform}.hbc`,
      `build/${platform}.js`,
    ],
    {stdio: 'inherit'},
  );
}

function verifyBundle(platform: string): void {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`build/${platform}.js.map`, 'utf8'),
  );
  const toolingPaths = sourceMap.sources
    .map(path => relative('.', path))
    .filter(path => TOOLING_PATH_PATTERN.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${toolingPaths.join(', ')}`,
    );
  }

  const bytecodeMb = statSync(`build/${platform}.hbc`).size / 1e6;
  console.log(`build/${platform}.hbc: ${bytecodeMb.toFixed(2)} MB`);
  if (bytecodeMb > MAX_BYTECODE_MB) {
    throw new RangeError(
      `bytecodeMb must be at most ${MAX_BYTECODE_MB}, got ${bytecodeMb}`,
    );
  }
}

mkdirSync('build', {recursive: true});
for (const platform of ['android', 'ios']) {
  buildBytecode(platform);
  verifyBundle(platform);
}
