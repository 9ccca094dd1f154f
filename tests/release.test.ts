import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies, version } from '@/package.json';

const ASYNC_STORAGE = '@react-native-async-storage/async-storage';
const node = (args, env) => JSON.parse(execFileSync(process.execPath, args, { env, stdio: 'pipe' }));

const offline = (variant) => ({
  ...process.env,
  APP_VARIANT: variant,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});
const BUILD = version.replace(/\.(\d+)/g, (_, part) => part.padStart(2, '0'));

function introspect(variant) {
  const cli = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return node(cli, offline(variant))._internal.modResults;
}

/** Introspection skips the steps that write files, so this runs the plugin's in a folder of its own. */
function androidResource(name) {
  const folder = mkdtempSync(join(tmpdir(), 'register-android-'));
  const script = `
    const { mods } = require('./plugins/withExtractionRules')({});
    mods.android.dangerous({ mods, modRequest: { platformProjectRoot: process.argv[1] } });`;
  try {
    execFileSync(process.execPath, ['-e', script, folder]);
    return readFileSync(join(folder, 'app/src/main/res', `${name}.xml`), 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const permissionsAsked = ({ android }) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

describe('the release configuration', () => {
  const release = introspect('');
  const [application] = release.android.manifest.manifest.application;

  test('asks for no permission', () => {
    expect(permissionsAsked(release)).toEqual([]);
    expect(Object.keys(release.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('numbers the iOS build by the version', () => {
    expect(release.ios.infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      CFBundleVersion: BUILD,
    });
  });

  test('turns backup and updates off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(release.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  test('keeps the register out of the cloud, and lets Android carry it to a new phone', () => {
    expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    const rules = androidResource(application.$['android:dataExtractionRules'].slice(1));
    const rulesFor = (section) =>
      [...rules.split(section)[1].matchAll(/<(\w+) domain="(\w+)" path="\." \/>/g)].map(
        ([, rule, domain]) => `${rule} ${domain}`,
      );
    expect(rulesFor('cloud-backup')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => `exclude ${domain}`),
    );
    expect(rulesFor('device-transfer')).toEqual(['include database']);
  });

  test('is never mirrored, and stays light on both platforms', () => {
    const strings = Object.fromEntries(
      release.android.strings.resources.string.map(({ $, _ }) => [$.name, _]),
    );
    expect(application.$['android:supportsRtl']).toBe('false');
    expect(strings).toMatchObject({
      ExpoLocalization_supportsRTL: 'false',
      expo_system_ui_user_interface_style: 'light',
    });
    expect(release.ios.infoPlist).toMatchObject({
      ExpoLocalization_supportsRTL: false,
      UIUserInterfaceStyle: 'Light',
    });
  });

  test('raises Android’s database cap to 512 MB', () => {
    expect(release.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

test('a prebuilt Android project is numbered by the version, and signs a release with the builder’s key alone', () => {
  const folder = mkdtempSync(join(tmpdir(), 'register-prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets'])
      cpSync(name, join(folder, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
    const prebuild = [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'android', '--no-install'];
    execFileSync(process.execPath, prebuild, { cwd: folder, env: offline(''), stdio: 'pipe' });
    const gradle = readFileSync(join(folder, 'android/app/build.gradle'), 'utf8');
    expect(gradle).toContain(`versionCode ${BUILD}`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(
      gradle
        .match(/.*signingConfig\b.*/g)
        .at(-1)
        .trim(),
    ).toBe('buildTypes.release.signingConfig = signingConfigs.release');
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test('the development variant keeps INTERNET alone', () => {
  expect(permissionsAsked(introspect('development'))).toEqual(['android.permission.INTERNET']);
});

test('the installed AsyncStorage never deletes its Android database because it will not open', () => {
  const folder =
    'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage';
  const source = readFileSync(`${folder}/ReactDatabaseSupplier.java`, 'utf8');
  const [ensureDatabase] = source.match(/boolean ensureDatabase\(\) \{[^]*?\n {2}\}/);
  expect(ensureDatabase).toContain('getWritableDatabase()');
  expect(ensureDatabase).not.toContain('deleteDatabase');
  expect(source).toMatch(/super\(context, DATABASE_NAME, null, DATABASE_VERSION,\s+database ->/);
});

test('iOS builds AsyncStorage from source that finds and removes the files that its manifest has lost', () => {
  const autolinking = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking');
  const { configuration } = node([autolinking, 'resolve', '--platform', 'apple', '--json'], process.env);
  expect(configuration.buildFromSource).toEqual([ASYNC_STORAGE]);

  const source = readFileSync(`node_modules/${ASYNC_STORAGE}/ios/RNCAsyncStorage.mm`, 'utf8');
  const method = (start) => source.slice(source.indexOf(start)).split('\n}\n')[0];
  expect(method('- (NSString *)_getValueForKey:')).toMatch(
    /if \(!value \|\| value == \(id\)kCFNull\)[^]*RCTReadFile[^]*_manifest\[key\] = \(id\)kCFNull;/,
  );
  expect(method('RCT_EXPORT_METHOD(multiRemove:')).toMatch(
    /if \(!_manifest\[key\] \|\|[^}]*removeItemAtPath/,
  );
});
