import Config from 'react-native-config';
import type { PlatformServices } from '..';
import { addressBook } from './addressBook';
import { appearance } from './appearance';
import { backgroundJobs } from './backgroundJobs';
import { biometrics } from './biometrics';
import { credentialStore, revocationStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { haptics } from './haptics';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { imageStore } from './imageStore';
import { ImageView } from './ImageView';
import { links } from './links';
import { network } from './network';
import { notificationCenter } from './notificationCenter';
import { notificationPermissions } from './notificationPermissions';
import { phoneCalendars } from './phoneCalendars';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

if (!Config.API_URL) {
  throw new Error('API_URL is missing from the .env file of this build');
}

export const nativePlatform: PlatformServices = {
  addressBook,
  apiUrl: Config.API_URL,
  appearance,
  backgroundJobs,
  biometrics,
  clock: { now: Date.now },
  credentialStore,
  DateTimePicker,
  device,
  filePicker,
  haptics,
  imagePicker,
  imageStore,
  ImageView,
  links,
  network,
  notificationCenter,
  notificationPermissions,
  phoneCalendars,
  revocationStore,
  shareSheet,
  storage,
};
