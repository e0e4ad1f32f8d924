// Checks the Android project's declarations, which no compiler checks in CI.
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { ALARM_TONE_FILE_NAME, NOTIFICATION_ICON_NAME } from '../../src/adapters/resourceNames';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palettes';

const MAIN_DIRECTORY = 'android/app/src/main';
const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'CALL_PHONE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'activity', 'color'].includes(name),
});
const readMainFile = path => readFileSync(join(MAIN_DIRECTORY, path), 'utf8');
const parseXml = path => parser.parse(readMainFile(path));
const getPermissionName = ({ name }) => name.replace('android.permission.', '');

const packageJson = JSON.parse(readFileSync('package.json', 'utf8'));
const buildScript = readFileSync('android/app/build.gradle', 'utf8');
const { manifest } = parseXml('AndroidManifest.xml');
const mainActivity = manifest.application.activity.find(({ name }) => name === '.MainActivity');
const resourcePaths = readdirSync(join(MAIN_DIRECTORY, 'res'), { recursive: true })
  .filter(path => extname(path))
  .map(path => join('res', path));
const xmlPaths = ['AndroidManifest.xml', ...resourcePaths.filter(path => path.endsWith('.xml'))];

/** The permissions of the app's and its npm libraries' manifests, less the removed ones. */
function getMergedPermissions() {
  const libraryEntries = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(path => parser.parse(readFileSync(path, 'utf8')).manifest['uses-permission'] ?? []);
  const entries = [...manifest['uses-permission'], ...libraryEntries];
  const removedNames = entries.filter(({ node }) => node === 'remove').map(getPermissionName);
  return [...new Set(entries.map(getPermissionName))].filter(name => !removedNames.includes(name));
}

describe('permissions', () => {
  it.each(EXPECTED_PERMISSIONS)('declares %s', name => {
    expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
  });

  it('gains no other permission from a library', () => {
    expect(getMergedPermissions().sort()).toEqual(EXPECTED_PERMISSIONS);
  });

  it('has no SMS permission', () => {
    expect(getMergedPermissions().filter(name => /SMS|MMS/.test(name))).toEqual([]);
  });
});

describe('components', () => {
  it('declares the walk service with the location type', () => {
    expect(manifest.application.service).toMatchObject({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      foregroundServiceType: 'location',
    });
  });

  it('does not let other apps send notification actions', () => {
    expect(manifest.application.activity).toContainEqual(
      expect.objectContaining({
        name: 'app.notifee.core.NotificationReceiverActivity',
        exported: 'false',
      }),
    );
  });

  it('does not show over the lock screen by default', () => {
    expect(mainActivity).not.toHaveProperty('showWhenLocked');
  });

  it('applies the lock screen flag to a new activity', () => {
    expect(readMainFile('java/app/tuvera/MainActivity.kt')).toContain(
      'LockScreen.attachActivity(this)',
    );
  });

  it('keeps the activity in portrait', () => {
    expect(mainActivity.screenOrientation).toBe('portrait');
  });

  it('registers the Kotlin module', () => {
    expect(readMainFile('java/app/tuvera/MainApplication.kt')).toContain(
      'add(DeviceControlPackage())',
    );
  });

  it('generates the base class into the package of the Kotlin module', () => {
    expect(readMainFile('java/app/tuvera/device/DeviceControlModule.kt')).toContain(
      `package ${packageJson.codegenConfig.android.javaPackageName}\n`,
    );
  });
});

describe('resources', () => {
  it.each(xmlPaths)('has well-formed XML in %s', path => {
    expect(XMLValidator.validate(readMainFile(path))).toBe(true);
  });

  it('defines every resource that it references', () => {
    const definitions = resourcePaths.flatMap(path => {
      const type = basename(dirname(path)).split('-')[0];
      if (type !== 'values') return `@${type}/${basename(path, extname(path))}`;
      const elements = readMainFile(path).matchAll(/<(color|string|style) name="(\w+)"/g);
      return [...elements].map(([, tag, name]) => `@${tag}/${name}`);
    });
    const references = xmlPaths.flatMap(path => readMainFile(path).match(/@[a-z]+\/\w+/g) ?? []);
    expect(definitions).toEqual(expect.arrayContaining(references));
  });

  it.each([`raw/${ALARM_TONE_FILE_NAME}`, `drawable/${NOTIFICATION_ICON_NAME}.xml`])(
    'has %s, which the adapters load by name',
    path => {
      expect(resourcePaths).toContain(join('res', path));
    },
  );

  it.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])('launches on the palette background in %s', (directory, palette) => {
    expect(parseXml(`res/${directory}/colors.xml`).resources.color).toContainEqual({
      name: 'background',
      '#text': palette.background,
    });
  });
});

describe('backups', () => {
  it('turns off backups and names the extraction rules', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes files and databases from %s', mode => {
    const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
    expect(rules[mode].exclude.map(({ domain }) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });
});

describe('build script', () => {
  it('fills the Maps key placeholder from .env', () => {
    const [, placeholder] = manifest.application['meta-data'].value.match(/^\$\{(\w+)\}$/);
    expect(buildScript).toContain(
      `manifestPlaceholders["${placeholder}"] = project.env.get("GOOGLE_MAPS_API_KEY")`,
    );
  });

  it('never signs a release with the debug key', () => {
    const [, releaseBuildType] = buildScript.match(/buildTypes \{.*?release \{(.*?)\}/s);
    expect(releaseBuildType).not.toContain('debug');
  });
});
