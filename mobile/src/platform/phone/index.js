import { Chivo_800ExtraBold as Display } from '@expo-google-fonts/chivo/800ExtraBold';
import { IBMPlexSans_400Regular as Text } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold as TextBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { JetBrainsMono_500Medium as Figures } from '@expo-google-fonts/jetbrains-mono/500Medium';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import * as passkeys from 'react-native-passkeys';
import { ActionSheet } from './ActionSheet';
import { DateInput } from './DateInput';
import { files, removeCachedFiles } from './files';
import { GoogleSurface } from './GoogleSurface';

const REFRESH_TOKEN = 'outturn.refreshToken';
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const googleKey = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
});

export const phone = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, ''),
  fonts: { Display, Text, TextBold, Figures },
  openSocket: (url) => new WebSocket(url),
  // Google's map crashes the app when it has no key.
  MapSurface: googleKey ? GoogleSurface : null,
  DateInput,
  Menu: Platform.select({ ios: ActionSheet }),
  files,
  passkeys,
  vault: {
    read: () => SecureStore.getItemAsync(REFRESH_TOKEN, KEYCHAIN),
    keep: (token) => SecureStore.setItemAsync(REFRESH_TOKEN, token, KEYCHAIN),
    clear: () => SecureStore.deleteItemAsync(REFRESH_TOKEN, KEYCHAIN),
  },
  afterSignOut: removeCachedFiles,
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
