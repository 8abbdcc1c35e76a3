import Display from '@fontsource/chivo/files/chivo-latin-800-normal.woff2';
import Text from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2';
import TextBold from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2';
import Figures from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-500-normal.woff2';
import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { lazy } from 'react';
import { DateInput } from './DateInput';
import { files } from './files';

/** The browser's parts. It has no `vault`: its refresh token is an HttpOnly cookie. */
export const browser = {
  apiUrl: window.location.origin,
  fonts: { Display, Text, TextBold, Figures },
  openSocket: (url) => new WebSocket(url),
  MapSurface: lazy(() => import('./LeafletSurface')),
  DateInput,
  files,
  passkeys: {
    isSupported: browserSupportsWebAuthn,
    create: (optionsJSON) => startRegistration({ optionsJSON }),
    get: (optionsJSON) => startAuthentication({ optionsJSON }),
  },

  reload: () => window.location.reload(),
  afterSignOut: () => window.history.replaceState(null, '', '/'),
  announceLanguage: (locale) => document.documentElement.setAttribute('lang', locale),
  guardUnload() {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
