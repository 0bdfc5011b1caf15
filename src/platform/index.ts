import type { ComponentType } from 'react';
import type { AddressBook } from './addressBook';
import type { Appearance } from './appearance';
import type { BackgroundJobs } from './backgroundJobs';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { CredentialStore, RevocationStore } from './credentialStore';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Device } from './device';
import type { Haptics } from './haptics';
import type { FilePicker } from './filePicker';
import type { ImagePicker, ImageStore, ImageViewProps } from './images';
import type { Links } from './links';
import type { Network } from './network';
import type {
  NotificationCenter,
  NotificationPermissions,
} from './notifications';
import type { PhoneCalendars } from './phoneCalendars';
import type { ShareSheet } from './shareSheet';
import type { KeyValueStorage } from './storage';

/** Every native capability that the app uses. The entry point supplies the implementations. */
export interface PlatformServices {
  addressBook: AddressBook;
  apiUrl: string;
  appearance: Appearance;
  backgroundJobs: BackgroundJobs;
  biometrics: Biometrics;
  clock: Clock;
  credentialStore: CredentialStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: Device;
  filePicker: FilePicker;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageStore: ImageStore;
  ImageView: ComponentType<ImageViewProps>;
  links: Links;
  network: Network;
  notificationCenter: NotificationCenter;
  notificationPermissions: NotificationPermissions;
  phoneCalendars: PhoneCalendars;
  revocationStore: RevocationStore;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
}
