import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {collectLicenses} from '../../scripts/licenses/collectLicenses';
import {NATIVE_LIBRARIES} from '../../scripts/licenses/nativeLibraries';
import licenses from '../../src/assets/licenses.json';
import {
  listAutolinkedLibraries,
  readText,
} from '../nativeProjects/projectFiles';

// These are part of a listed npm package, except OpenSSL, which only SQLCipher links.
const EXEMPT_DEPENDENCY_PATTERN =
  /^(com\.facebook\.react|io\.github\.react-native-async-storage|React|RCT|RN|react-native-|NotifeeCore|OpenSSL)/;

const libraries = licenses.flatMap(license =>
  license.libraries.map(library => ({...library, licenseName: license.name})),
);

/** Returns the Maven groups and pod names that an autolinked library declares. */
function listNativeDependencies({platforms: {android, ios}}) {
  const buildScriptName = readdirSync(android.sourceDir).find(name =>
    name.startsWith('build.gradle'),
  );
  const buildScript = readText(join(android.sourceDir, buildScriptName));
  return [
    ...buildScript.matchAll(/^\s*(?:implementation|api)[ (]+['"]([\w.-]+):/gm),
    ...readText(ios.podspecPath).matchAll(/\.dependency ['"]([^'"]+)/g),
  ].map(([, name]) => name);
}

// `npm run bundle` checks that no bundled transitive dependency is missing.
it('equals the output of `npm run generate:licenses`', () => {
  expect(licenses).toEqual(collectLicenses(libraries.map(({name}) => name)));
});

it('is at most 100 kB', () => {
  expect(statSync('src/assets/licenses.json').size).toBeLessThanOrEqual(
    100_000,
  );
});

it('covers the Maven and CocoaPods dependencies of every linked library', () => {
  const prefixes = NATIVE_LIBRARIES.flatMap(
    ({dependencyPrefix}) => dependencyPrefix ?? [],
  );
  const unlistedNames = listAutolinkedLibraries()
    .flatMap(listNativeDependencies)
    .filter(name => !EXEMPT_DEPENDENCY_PATTERN.test(name))
    .filter(name => !prefixes.some(prefix => name.startsWith(prefix)));

  expect(unlistedNames).toEqual([]);
});

it("keeps every copyright line of a package's license file", () => {
  expect(
    libraries.find(({name}) => name === '@sayem314/react-native-keep-awake')
      .attribution,
  ).toBe('Copyright (c) 2015 Kyle Corbitt\nCopyright (c) 2020 Sayem Chowdhury');
});

it("prefers a package's license file to its declared license", () => {
  expect(
    libraries.find(({name}) => name === 'react-native-ble-plx').licenseName,
  ).toBe('Apache License 2.0');
});
