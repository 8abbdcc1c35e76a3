// The phone's native modules, which no test can load.

process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY = 'key';
process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = 'key';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (values) => values.map(() => Math.random() * 2 ** 32) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', decimalSeparator: '.', digitGroupingSeparator: ',' }],
}));
jest.mock('expo-file-system', () => ({ Directory: class {}, Paths: {} }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const camera = { setCamera: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => camera);
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline', camera };
});

// FlashList's own jestSetup does not load in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

// React Native's FormData takes a file by its address.
global.FormData = class extends Map {
  [Symbol.toStringTag] = 'FormData';

  append(field, { name, uri }) {
    this.set(field, { name, arrayBuffer: async () => Buffer.from(uri) });
  }
};
