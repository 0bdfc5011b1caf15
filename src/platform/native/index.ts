import Config from 'react-native-config';
import type { PlatformServices } from '..';
import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { network } from './network';
import { storage } from './storage';

if (!Config.API_URL) {
  throw new Error('API_URL is missing from the .env file of this build');
}

export const nativePlatform: PlatformServices = {
  apiUrl: Config.API_URL,
  clock: { now: Date.now },
  credentialStore,
  DateTimePicker,
  device,
  network,
  storage,
};
