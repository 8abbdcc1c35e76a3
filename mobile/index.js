import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { phone } from './src/platform/phone';

if (!phone.apiUrl) throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s address.');

registerRootComponent(createApp(phone));
