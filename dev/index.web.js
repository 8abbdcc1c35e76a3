import { createApp } from '@outturn/mobile/src/createApp';
import { browser } from '@outturn/mobile/src/platform/browser';
import { registerRootComponent } from 'expo';
import { showBanner } from './app/banner';
import { withStandIns } from './app/standIns';

registerRootComponent(createApp(withStandIns(browser, { notify: showBanner })));
