import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {getPackageName} from '../getPackageName';
import type {Library} from './Library';

type Lockfile = {packages: Record<string, {dev?: boolean}>};

type PackageManifest = {
  name: string;
  license: string;
  author?: string | {name: string};
};

function readLicenseFile(directory: string): string {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e(\.|$)/i.test(name),
  );
  return fileName ? readFileSync(join(directory, fileName), 'utf8') : '';
}

/** Returns the distinct copyright lines of `licenseText`, without Markdown. */
function extractCopyright(licenseText: string): string {
  const matches = licenseText.matchAll(/^[ _]*(Copyright .*?)[ _]*$/gm);
  return [...new Set(Array.from(matches, ([, line]) => line))]
    .join('\n')
    .replaceAll('&copy;', '(c)')
    .replaceAll('&ndash;', '-');
}

function readNpmLibrary(directory: string): Library {
  const {
    name,
    license,
    author = '',
  }: PackageManifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const licenseText = readLicenseFile(directory);
  return {
    name,
    // react-native-ble-plx declares MIT, but its license file is Apache's.
    licenseId: /^\s*Apache License/.test(licenseText) ? 'Apache-2.0' : license,
    attribution:
      extractCopyright(licenseText) ||
      (typeof author === 'string' ? author : author.name),
  };
}

/** Reads the least nested copy of each of `packageNames` that is a production package. */
export function readNpmLibraries(packageNames: readonly string[]): Library[] {
  const {packages}: Lockfile = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  const directories = Object.keys(packages)
    .filter(directory => !packages[directory].dev)
    .sort((left, right) => left.length - right.length);
  return [...new Set(packageNames)]
    .flatMap(
      name =>
        directories.find(directory => getPackageName(directory) === name) ?? [],
    )
    .map(readNpmLibrary);
}
