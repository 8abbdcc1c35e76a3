import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { phone } from './src/platform/phone';

registerRootComponent(createApp(phone));
