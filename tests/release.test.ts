import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

function introspect(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const cli = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync(process.execPath, cli, { env, stdio: 'pipe' }))._internal.modResults;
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

  test('turns backup and updates off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(release.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  test('raises Android’s database cap to 512 MB', () => {
    expect(release.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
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
