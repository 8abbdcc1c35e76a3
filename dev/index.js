import notifee from '@notifee/react-native';
import { createApp } from '@outturn/mobile/src/createApp';
import { phone } from '@outturn/mobile/src/platform/phone';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { withStandIns } from './app/standIns';

async function notify({ title, body }) {
  await notifee.requestPermission();
  const channelId = await notifee.createChannel({ id: 'alerts', name: 'Alerts' });
  await notifee.displayNotification({ title, body, android: { channelId, pressAction: { id: 'default' } } });
}

// An Android emulator knows the computer that it runs on by this address.
const reachable = (url) => (Platform.OS === 'android' ? url.replace('//localhost', '//10.0.2.2') : url);

// A phone takes passkeys only for a domain that it can verify over HTTPS.
const passkeys = { isSupported: () => false };

registerRootComponent(createApp(withStandIns({ ...phone, passkeys }, { notify, reachable })));
