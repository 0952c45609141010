import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {version} from '../../app.json';
import {CUES} from '../../src/domain/breathing/Cue';
import {LANGUAGES} from '../../src/domain/settings/language';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';
import {readElements, readText} from './projectFiles';

const ASSETS = 'ios/Lullbeat/Images.xcassets';
const USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = plist.parse(readText('ios/Lullbeat/Info.plist'));
const {objects} = xcode
  .project('ios/Lullbeat.xcodeproj/project.pbxproj')
  .parseSync().hash.project;

// The parser stores each object's comment beside it, as a string.
const listObjects = type =>
  Object.values(objects[type]).filter(object => typeof object !== 'string');
const removeQuotes = value => value.replaceAll('"', '');
const readAssetContents = directory =>
  JSON.parse(readText(join(ASSETS, directory, 'Contents.json')));

function listBuildPhaseFileNames(phaseType) {
  const references = {...objects.PBXFileReference, ...objects.PBXVariantGroup};
  return listObjects(phaseType)[0].files.map(
    ({value}) => references[objects.PBXBuildFile[value].fileRef].name,
  );
}

describe('project.pbxproj', () => {
  it('refers only to files that exist or that CocoaPods generates', () => {
    const paths = listObjects('PBXFileReference')
      .filter(
        ({sourceTree, path}) =>
          sourceTree === '"<group>"' && !path.includes('Pods-'),
      )
      .map(({path}) => join('ios', removeQuotes(path)));

    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('compiles both delegates', () => {
    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  it.each([
    ...CUES.map(cue => `tone_${cue}.wav`),
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', fileName => {
    expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(
      fileName,
    );
  });

  it('has the identifier and the version of app.json in both configurations', () => {
    const targetSettings = listObjects('XCBuildConfiguration')
      .map(({buildSettings}) => buildSettings)
      .filter(settings => settings.PRODUCT_NAME);
    const expected = {
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: '"com.lullbeat.app"',
    };

    expect(targetSettings).toMatchObject([expected, expected]);
  });
});

describe('Info.plist', () => {
  it('adopts the scene lifecycle', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });

  it('has exactly the required usage descriptions', () => {
    expect(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(USAGE_KEYS);
  });

  it('declares that the app uses no non-exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('registers the icon font', () => {
    expect(infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  it('is portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });
});

describe('languages', () => {
  it.each([
    ['CFBundleLocalizations', infoPlist.CFBundleLocalizations],
    ['knownRegions', listObjects('PBXProject')[0].knownRegions],
    [
      'the variant group',
      listObjects('PBXVariantGroup')[0].children.map(
        ({value}) => objects.PBXFileReference[value].name,
      ),
    ],
  ])('are all in %s', (_, registeredLanguages) => {
    expect(registeredLanguages).toEqual(expect.arrayContaining(LANGUAGES));
  });

  it.each(LANGUAGES)('include every usage description in %s', language => {
    const strings = readText(
      `ios/Lullbeat/${language}.lproj/InfoPlist.strings`,
    );

    expect(
      Array.from(strings.matchAll(/^"(\w+)" = "[^"]+";$/gm), ([, key]) => key),
    ).toEqual(USAGE_KEYS);
  });
});

describe('assets', () => {
  const readLaunchAssetName = tagName =>
    readElements('ios/Lullbeat/LaunchScreen.storyboard', tagName)[0].name;

  it.each(['AppIcon.appiconset', `${readLaunchAssetName('image')}.imageset`])(
    'include every image of %s',
    directory => {
      const paths = readAssetContents(directory).images.map(({filename}) =>
        join(ASSETS, directory, filename),
      );

      expect(paths.filter(path => !existsSync(path))).toEqual([]);
    },
  );

  it('include an opaque 1024 px app icon', () => {
    const png = readFileSync(`${ASSETS}/AppIcon.appiconset/AppIcon.png`);

    // PNG color type 2 is RGB without alpha.
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({width: 1024, height: 1024, colorType: 2});
  });

  it('include a launch background for both themes', () => {
    const {colors} = readAssetContents(
      `${readLaunchAssetName('namedColor')}.colorset`,
    );
    const hexColors = colors.map(({color: {components}}) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );

    expect(hexColors).toEqual([
      LIGHT_COLORS.gradientStart,
      DARK_COLORS.gradientStart,
    ]);
  });
});
