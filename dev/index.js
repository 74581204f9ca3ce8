import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { basicServices } from '../services/basicServices';
import { createClock } from '../services/clock';
import { browserStandIns } from './browser/browserStandIns';
import { createStandIns } from './createStandIns';
import DevApp from './DevApp';

const services = {
  ...basicServices,
  ...createStandIns(createClock()),
  ...(Platform.OS === 'web' && browserStandIns),
};

registerRootComponent(() => <DevApp services={services} />);
