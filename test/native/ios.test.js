// Checks the iOS project's declarations, which no compiler checks in CI.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {
  ALARM_TONE_FILE_NAME,
  PRECISE_LOCATION_PURPOSE_KEY,
} from '../../src/adapters/resourceNames';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const readIosFile = path => readFileSync(`ios/${path}`, 'utf8');
const removeQuotes = value => value.replaceAll('"', '');

function readPermissionTexts(language) {
  const lines = readIosFile(`Tuvera/${language}.lproj/InfoPlist.strings`).trim().split('\n');
  return Object.fromEntries(lines.map(line => line.match(/^"(\w+)" = "([^"]+)";$/).slice(1)));
}

const infoPlist = plist.parse(readIosFile('Tuvera/Info.plist'));
const podfile = readIosFile('Podfile');
const project = xcode.project('ios/Tuvera.xcodeproj/project.pbxproj').parseSync();
const { objects } = project.hash.project;
const getObjects = type => Object.values(objects[type]).filter(({ isa }) => isa);
const getBuildPhaseFiles = type =>
  getObjects(type)[0].files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    return objects.PBXFileReference[fileRef] ?? objects.PBXVariantGroup[fileRef];
  });
const bundledResources = getBuildPhaseFiles('PBXResourcesBuildPhase');

describe('Info.plist', () => {
  it('has the location and audio background modes only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it.each(USAGE_DESCRIPTION_KEYS)('has the English text for %s', key => {
    expect(infoPlist).toHaveProperty(key, readPermissionTexts('en')[key]);
  });

  it('has the purpose that the adapter gives for precise location', () => {
    expect(infoPlist.NSLocationTemporaryUsageDescriptionDictionary).toHaveProperty(
      PRECISE_LOCATION_PURPOSE_KEY,
    );
  });

  it.each([...USAGE_DESCRIPTION_KEYS, PRECISE_LOCATION_PURPOSE_KEY])(
    'translates %s into Spanish',
    key => {
      expect(readPermissionTexts('es')).toHaveProperty(key);
      expect(readPermissionTexts('es')[key]).not.toBe(readPermissionTexts('en')[key]);
    },
  );

  it('names the scene delegate, which the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('names launch screen assets that exist', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
    expect(existsSync(`ios/Tuvera/Images.xcassets/${UIColorName}.colorset`)).toBe(true);
    expect(existsSync(`ios/Tuvera/Images.xcassets/${UIImageName}.imageset`)).toBe(true);
  });
});

describe('Xcode project', () => {
  it.each([ALARM_TONE_FILE_NAME, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy', 'Images.xcassets'])(
    'copies %s into the app',
    name => {
      expect(bundledResources.map(resource => resource.name)).toContain(name);
    },
  );

  it('bundles the permission texts in both languages', () => {
    const { children } = bundledResources.find(({ name }) => name === 'InfoPlist.strings');
    expect(children.map(({ value }) => objects.PBXFileReference[value].path)).toEqual([
      'Tuvera/en.lproj/InfoPlist.strings',
      'Tuvera/es.lproj/InfoPlist.strings',
    ]);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = readdirSync('ios/Tuvera').filter(name => name.endsWith('.swift'));
    const compiledFileNames = getBuildPhaseFiles('PBXSourcesBuildPhase').map(({ name }) => name);
    expect(compiledFileNames.sort()).toEqual(swiftFileNames.sort());
  });

  it('references only app files that exist', () => {
    const missingPaths = getObjects('PBXFileReference')
      .map(({ path }) => removeQuotes(path))
      .filter(path => path.startsWith('Tuvera/') && !existsSync(`ios/${path}`));
    expect(missingPaths).toEqual([]);
  });

  describe.each(['Debug', 'Release'])('%s', configuration => {
    const getSetting = name => removeQuotes(project.getBuildProperty(name, configuration));

    it('has the bundle id app.tuvera', () => {
      expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.tuvera');
    });

    it('is entitled to time-sensitive notifications', () => {
      expect(plist.parse(readIosFile(getSetting('CODE_SIGN_ENTITLEMENTS')))).toEqual({
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    });

    it('exposes the .env values to Swift', () => {
      expect(readIosFile(getSetting('SWIFT_OBJC_BRIDGING_HEADER'))).toContain('RNCConfig.h');
    });
  });
});

describe('Podfile', () => {
  it.each([
    'Camera',
    'LocationAccuracy',
    'LocationAlways',
    'LocationWhenInUse',
    'Microphone',
    'Notifications',
  ])('compiles the %s permission handler', handler => {
    expect(podfile.match(/^setup_permissions\(\[(.*?)\]\)/ms)[1]).toContain(`'${handler}'`);
  });

  it('links Google Maps', () => {
    expect(podfile).toMatch(/^\s*pod 'react-native-maps\/Google'/m);
  });
});

it('has the same alarm tone as Android', () => {
  const androidTone = readFileSync(`android/app/src/main/res/raw/${ALARM_TONE_FILE_NAME}`);
  expect(readFileSync(`ios/Tuvera/${ALARM_TONE_FILE_NAME}`).equals(androidTone)).toBe(true);
});

it('has an app icon with no alpha channel', () => {
  const icon = readFileSync('ios/Tuvera/Images.xcassets/AppIcon.appiconset/icon.png');
  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

it('declares no tracking in the privacy manifest', () => {
  expect(plist.parse(readIosFile('Tuvera/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});
