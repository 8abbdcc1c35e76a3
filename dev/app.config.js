import outturn from '@outturn/mobile/app.config.js';

const shared = JSON.parse(JSON.stringify(outturn).replaceAll('./assets/', '../mobile/assets/'));

export default {
  ...shared,
  name: 'Outturn Dev',
  ios: { ...shared.ios, bundleIdentifier: `${shared.ios.bundleIdentifier}.dev` },
  android: { ...shared.android, package: `${shared.android.package}.dev` },
};
