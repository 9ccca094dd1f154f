import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// A development build loads its code over the network. It has its own identifier, and so its own data.
const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = isDevelopment ? 'app.shareregister.dev' : 'app.shareregister';
const VERSION = '4.0.0';
// Stores and installers need a number that grows with each version: 3.1.4 is 30104.
const BUILD = VERSION.split('.').reduce((code, part) => code * 100 + Number(part), 0);
const BLUE = '#0062CC';

// All that Expo's template and the libraries ask for.
const PERMISSIONS = [
  ...(isDevelopment ? [] : ['INTERNET']),
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** AsyncStorage caps its Android database at 6 MB unless told otherwise. */
const withLargeDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '512' });
    return gradle;
  });

const config: ExpoConfig = {
  name: isDevelopment ? 'Share Register Dev' : 'Share Register',
  slug: 'share-register',
  version: VERSION,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(BUILD),
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: identifier,
    versionCode: BUILD,
    allowBackup: false,
    blockedPermissions: PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    // The interface is in English, so an Arabic or Hebrew phone must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withExtractionRules',
    './plugins/withReleaseSigning',
  ],
};

export default withLargeDatabase(config);
