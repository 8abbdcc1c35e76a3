const {
  EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  APP_ID = 'app.outturn',
} = process.env;

// Passkeys and links from e-mail need the app to be associated with the server's domain.
const domains = EXPO_PUBLIC_API_URL?.startsWith('https:') ? [new URL(EXPO_PUBLIC_API_URL).hostname] : [];

const PROMPTS = {
  en: [
    'Outturn uses the camera to photograph a cargo’s documents.',
    'Outturn attaches the photos that you choose to a cargo’s documents.',
    'Outturn uses your location only to centre the map.',
    'Outturn does not read your motion activity.',
  ],
  es: [
    'Outturn usa la cámara para fotografiar los documentos de una carga.',
    'Outturn adjunta las fotos que elija a los documentos de una carga.',
    'Outturn usa su ubicación solo para centrar el mapa.',
    'Outturn no lee su actividad física.',
  ],
  fr: [
    'Outturn utilise l’appareil photo pour les documents d’une cargaison.',
    'Outturn joint les photos choisies aux documents d’une cargaison.',
    'Outturn utilise votre position uniquement pour centrer la carte.',
    'Outturn ne lit pas votre activité physique.',
  ],
};
const [cameraPermission, photosPermission, locationWhenInUsePermission, motionUsagePermission] = PROMPTS.en;
const toInfoPlist = ([camera, photos, location, motion]) => ({
  ios: {
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    NSLocationWhenInUseUsageDescription: location,
    NSMotionUsageDescription: motion,
  },
});

module.exports = {
  name: 'Outturn',
  slug: 'outturn',
  scheme: 'outturn',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  locales: Object.fromEntries(
    Object.entries(PROMPTS).map(([locale, prompts]) => [locale, toInfoPlist(prompts)]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: domains.flatMap((domain) => [`webcredentials:${domain}`, `applinks:${domain}`]),
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but expo-location links CoreMotion and the App Store refuses that without a text.
        motionUsagePermission,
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
