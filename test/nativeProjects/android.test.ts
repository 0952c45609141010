import {strFromU8, unzipSync} from 'fflate';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join, parse} from 'node:path';
import {version} from '../../app.json';
import {CUES} from '../../src/domain/breathing/Cue';
import {LANGUAGES} from '../../src/domain/settings/language';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';
import {
  listAutolinkedLibraries,
  parseElements,
  readElements,
  readText,
} from './projectFiles';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const listFiles = (directory, pattern) =>
  readdirSync(directory, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));

function readLibraryManifests({platforms: {android}}) {
  const archives = listFiles(android.sourceDir, /^libs.*\.aar$/).map(path =>
    unzipSync(readFileSync(path)),
  );
  return [
    ...listFiles(android.sourceDir, /^src.main.AndroidManifest\w*\.xml$/).map(
      readText,
    ),
    ...archives.map(archive => strFromU8(archive['AndroidManifest.xml'])),
  ];
}

const parsePermissions = xml =>
  parseElements(xml)
    .filter(({tagName}) => tagName.startsWith('uses-permission'))
    .map(element => ({
      ...element,
      name: element['android:name'].replace('android.permission.', ''),
    }));

describe('permissions', () => {
  const findPermission = name =>
    parsePermissions(readText(MANIFEST)).find(
      permission => permission.name === name,
    );

  it('equal the allowlist in a release build, without INTERNET', () => {
    const manifests = [
      readText(MANIFEST),
      readText(RELEASE_MANIFEST),
      ...listAutolinkedLibraries().flatMap(readLibraryManifests),
    ];
    const permissions = manifests.flatMap(parsePermissions);
    const names = new Set(permissions.map(({name}) => name));
    permissions
      .filter(permission => permission['tools:node'] === 'remove')
      .forEach(({name}) => names.delete(name));

    expect([...names].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    "replace RxAndroidBle's %s with one up to API 30",
    name => {
      expect(findPermission(name)).toMatchObject({
        tagName: 'uses-permission-sdk-23',
        'android:maxSdkVersion': '30',
        'tools:node': 'replace',
      });
    },
  );

  it('declare that scans derive no location', () => {
    expect(
      findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags'],
    ).toBe('neverForLocation');
  });
});

it('requires no Bluetooth hardware', () => {
  expect(
    readElements(MANIFEST, 'uses-feature').filter(
      feature => feature['android:required'] !== 'false',
    ),
  ).toEqual([]);
});

it('disables backups', () => {
  expect(readElements(MANIFEST, 'application')).toMatchObject([
    {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    },
  ]);
});

it('excludes app storage from cloud backups', () => {
  const domains = readElements(
    `${RESOURCES}/xml/data_extraction_rules.xml`,
    'exclude',
  ).map(({domain}) => domain);

  expect(domains).toEqual(
    expect.arrayContaining([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]),
  );
});

it('is portrait only', () => {
  expect(readElements(MANIFEST, 'activity')).toMatchObject([
    {'android:screenOrientation': 'portrait'},
  ]);
});

describe('a theme change', () => {
  it('reaches the activity without recreating it', () => {
    const [activity] = readElements(MANIFEST, 'activity');

    expect(activity['android:configChanges'].split('|')).toContain('uiMode');
  });

  it('restyles the navigation bar', () => {
    expect(
      readText('android/app/src/main/java/com/lullbeat/app/MainActivity.kt'),
    ).toMatch(/fun onConfigurationChanged[^}]+isAppearanceLightNavigationBars/);
  });
});

it('defines every referenced resource', () => {
  const definedNames = listFiles(RESOURCES, /\.\w+$/).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    return type === 'values'
      ? readElements(path).map(({tagName, name}) => `@${tagName}/${name}`)
      : `@${type}/${parse(path).name}`;
  });
  const references = [MANIFEST, ...listFiles(RESOURCES, /\.xml$/)].flatMap(
    path => JSON.stringify(readElements(path)).match(/@\w+\/\w+/g) ?? [],
  );

  // `AppCompat` defines the abc_ resources.
  expect(
    references.filter(
      name => !definedNames.includes(name) && !name.includes('/abc_'),
    ),
  ).toEqual([]);
});

it.each([
  ...CUES.map(cue => `raw/tone_${cue}.wav`),
  'drawable/ic_notification.xml',
])('contains %s, which is looked up by name', path => {
  expect(existsSync(join(RESOURCES, path))).toBe(true);
});

it('has an adaptive icon with a monochrome layer', () => {
  const tagNames = readElements(
    `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
  ).map(({tagName}) => tagName);

  expect(tagNames).toEqual([
    'adaptive-icon',
    'background',
    'foreground',
    'monochrome',
  ]);
});

it.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('uses the theme tokens in %s', (directory, colors) => {
  expect(
    readElements(`${RESOURCES}/${directory}/colors.xml`, 'color'),
  ).toMatchObject([
    {name: 'primary', text: colors.primary},
    {name: 'window_background', text: colors.gradientStart},
  ]);
});

it('registers every language', () => {
  expect(
    readElements(`${RESOURCES}/xml/locales_config.xml`, 'locale').map(
      locale => locale['android:name'],
    ),
  ).toEqual(LANGUAGES);
});

describe('build.gradle', () => {
  const buildScript = readText('android/app/build.gradle');

  it('has the version of app.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('does not shrink resources, which would remove the tones', () => {
    expect(buildScript).toContain('shrinkResources false');
  });

  it('uses the debug key for the debug build only', () => {
    expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
  });
});
