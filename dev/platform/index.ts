import type { PlatformServices } from '../../src/platform';
import { createDevClock } from './clock';
import { credentialStore } from './credentialStore';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { imagePicker } from './imagePicker';
import { imageStore } from './imageStore';
import { ImageView } from './ImageView';
import { network } from './network';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

export async function createPreviewPlatform(
  apiUrl: string,
): Promise<PlatformServices> {
  return {
    apiUrl,
    clock: await createDevClock(apiUrl),
    credentialStore,
    DateTimePicker,
    device,
    imagePicker,
    imageStore,
    ImageView,
    network,
    shareSheet,
    storage,
  };
}
