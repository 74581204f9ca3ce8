import { registerRootComponent } from 'expo';
import App from './App';
import { i18n } from './i18n/config';
import { basicServices } from './services/basicServices';
import { createClock } from './services/clock';
import { entitlements } from './services/entitlements';
import { files } from './services/files';
import { createNotifier } from './services/notifier';

const channelName = i18n.t('reminders.channel', { lng: basicServices.region.read().language });

const services = {
  ...basicServices,
  clock: createClock(),
  notifier: createNotifier({ channelName }),
  entitlements,
  files,
};

services.splash.hold();
registerRootComponent(() => <App services={services} />);
