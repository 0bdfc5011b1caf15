import type { PlatformServices } from '@/platform';
import { addressBook } from './addressBook';
import { appearance } from './appearance';
import { backgroundJobs } from './backgroundJobs';
import { biometrics } from './biometrics';
import { createDevClock } from './clock';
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
import { notificationPermissions } from './notificationPermissions';
import { phoneCalendars } from './phoneCalendars';
import { PreviewNotificationCenter } from './PreviewNotificationCenter';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

export async function createPreviewPlatform(
  apiUrl: string,
): Promise<PlatformServices> {
  const clock = await createDevClock(apiUrl);
  return {
    addressBook,
    apiUrl,
    appearance,
    backgroundJobs,
    biometrics,
    clock,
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
    notificationCenter: new PreviewNotificationCenter(clock),
    notificationPermissions,
    phoneCalendars,
    revocationStore,
    shareSheet,
    storage,
  };
}
