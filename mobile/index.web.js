import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { browser } from './src/platform/browser';

registerRootComponent(
  createApp({
    ...browser,
    // Only once signed in, so that a first visit fetches no more than Sign-in needs.
    keepForOffline: () => navigator.serviceWorker?.register('/sw.js').catch(console.warn),
  }),
);
