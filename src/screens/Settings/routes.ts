import type { ScreenTable } from '@/navigation/routes';
import { AppearanceScreen } from './AppearanceScreen';
import { DefaultChannelsScreen } from './DefaultChannelsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { PhoneCalendarsScreen } from './PhoneCalendarsScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { RingingScreen } from './RingingScreen';
import { SettingsScreen } from './SettingsScreen';
import { UsageScreen } from './UsageScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Appearance: undefined;
  DefaultChannels: undefined;
  DeleteAccount: undefined;
  Devices: undefined;
  PhoneCalendars: undefined;
  ProfileEditor: undefined;
  Usage: undefined;
  Ringing: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Appearance: { component: AppearanceScreen, path: 'settings/appearance' },
  DefaultChannels: {
    component: DefaultChannelsScreen,
    path: 'settings/channels',
    isEditor: true,
  },
  DeleteAccount: {
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
  PhoneCalendars: {
    component: PhoneCalendarsScreen,
    path: 'settings/calendars',
  },
  Usage: { component: UsageScreen, path: 'settings/storage' },
  Ringing: { component: RingingScreen, path: 'settings/ringing' },
  ProfileEditor: {
    component: ProfileEditorScreen,
    path: 'settings/profile',
    isEditor: true,
  },
};
