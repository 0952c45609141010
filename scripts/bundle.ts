// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import licenses from '../src/assets/licenses.json';
import {
  buildBundle,
  listBundledPackageNames,
  listBundledPaths,
  PLATFORMS,
} from './metroBundle';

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
  const toolingPaths = listBundledPaths(platform).filter(path =>
    TOOLING_PATH_PATTERN.test(path),
  );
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

function verifyLicenses(platform: string): void {
  const listedNames = licenses.flatMap(({libraries}) =>
    libraries.map(({name}) => name),
  );
  const missingNames = listBundledPackageNames(platform).filter(
    name => !listedNames.includes(name),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `licenses.json lacks ${missingNames.join(', ')}; run npm run generate:licenses`,
    );
  }
}

for (const platform of PLATFORMS) {
  buildBundle(platform);
  buildBytecode(platform);
  verifyBundle(platform);
  verifyLicenses(platform);
}
