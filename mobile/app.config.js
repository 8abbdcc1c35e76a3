const {
  EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  APP_ID = 'app.outturn',
} = process.env;

// Passkeys and links from e-mail need the app to be associated with the server's domain.
const domains = EXPO_PUBLIC_API_URL?.startsWith('https:') ? [new URL(EXPO_PUBLIC_API_URL).hostname] : [];

module.exports = {
  name: 'Outturn',
  slug: 'outturn',
  scheme: 'outturn',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: domains.flatMap((domain) => [`webcredentials:${domain}`, `applinks:${domain}`]),
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0A0A0A' },
    intentFilters: domains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host }],
    })),
  },
  web: {
    favicon: './assets/icon.png',
    themeColor: '#0A0A0A',
    description: 'Bulk cargo, from nomination to settlement.',
  },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#0A0A0A' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Outturn attaches the photos that you choose to a cargo’s documents.',
        cameraPermission: 'Outturn uses the camera to photograph a cargo’s documents.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Outturn uses your location only to centre the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
