import BellRing from 'lucide-react-native/icons/bell-ring';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ComponentType } from 'react';
import type { IconComponent } from '../components';
import { VERIFICATION_SCREENS } from '../screens/Auth/routes';
import { CONTACT_SCREENS } from '../screens/Contacts/routes';
import { INVITATION_SCREENS } from '../screens/Invitations/routes';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { REMINDER_SCREENS } from '../screens/Reminders/routes';
import type { ScreenTable, StackRoutes, TabRoutes } from './routes';

export const TAB_SCREENS: Record<
  keyof TabRoutes,
  { component: ComponentType; icon: IconComponent; path: string }
> = {
  Reminders: { component: RemindersScreen, icon: BellRing, path: 'reminders' },
};

export const STACK_SCREENS: ScreenTable<Omit<StackRoutes, 'Tabs'>> = {
  ...CONTACT_SCREENS,
  ...INVITATION_SCREENS,
  ...REMINDER_SCREENS,
  ...VERIFICATION_SCREENS,
};

export const DRAWER_ITEMS: {
  title: string;
  icon: IconComponent;
  screen: keyof StackRoutes;
}[] = [{ title: 'Contacts', icon: BookUser, screen: 'Contacts' }];
