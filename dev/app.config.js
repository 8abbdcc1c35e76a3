import { createRequire } from 'node:module';
import { join } from 'node:path';
import outturn from '@outturn/mobile/app.config.js';

// Gradle configures on demand under Expo, and so misses the repository that Notifee declares for itself.
const notifeeLibraries = join(
  createRequire(import.meta.url).resolve('@notifee/react-native/package.json'),
  '../android/libs',
);

const shared = JSON.parse(JSON.stringify(outturn).replaceAll('./assets/', '../mobile/assets/'));

export default {
  ...shared,
  name: 'Outturn Dev',
  plugins: [
    ...shared.plugins,
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeLibraries] } }],
  ],
  ios: { ...shared.ios, bundleIdentifier: `${shared.ios.bundleIdentifier}.dev` },
  android: { ...shared.android, package: `${shared.android.package}.dev` },
};
