import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentType } from 'react';
import type { IconComponent } from '@/components';
import { ASSISTANT_SCREENS } from '@/screens/Assistant/routes';
import { ATTENDANCE_SCREENS } from '@/screens/Attendance/routes';
import { VERIFICATION_SCREENS } from '@/screens/Auth/routes';
import { BILL_SCREENS } from '@/screens/Bills/routes';
import { BUSINESS_SCREENS } from '@/screens/Business/routes';
import { CONTACT_SCREENS } from '@/screens/Contacts/routes';
import { EXPORT_SCREENS } from '@/screens/Export/routes';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { IMPORT_SCREENS } from '@/screens/Import/routes';
import { INVITATION_SCREENS } from '@/screens/Invitations/routes';
import { MESSAGE_SCREENS } from '@/screens/Messages/routes';
import { NOTIFICATION_SCREENS } from '@/screens/Notifications/routes';
import { NotesScreen } from '@/screens/Notes/NotesScreen';
import { NOTE_SCREENS } from '@/screens/Notes/routes';
import { PEOPLE_SCREENS } from '@/screens/People/routes';
import { PlanScreen } from '@/screens/Plan/PlanScreen';
import { PLAN_SCREENS } from '@/screens/Plan/routes';
import { MoneyScreen } from '@/screens/Money/MoneyScreen';
import { MONEY_SCREENS } from '@/screens/Money/routes';
import { RemindersScreen } from '@/screens/Reminders/RemindersScreen';
import { REMINDER_SCREENS } from '@/screens/Reminders/routes';
import { SEARCH_SCREENS } from '@/screens/Search/routes';
import { SETTINGS_SCREENS } from '@/screens/Settings/routes';
import { SPACE_SCREENS } from '@/screens/Spaces/routes';
import { TEAM_SCREENS } from '@/screens/Teams/routes';
import type { ScreenTable, StackRoutes, TabRoutes } from './routes';

export const TAB_SCREENS: Record<
  keyof TabRoutes,
  { component: ComponentType; icon: IconComponent; path: string }
> = {
  Home: { component: HomeScreen, icon: House, path: '' },
  Reminders: { component: RemindersScreen, icon: BellRing, path: 'reminders' },
  Plan: { component: PlanScreen, icon: CalendarDays, path: 'plan' },
  Money: { component: MoneyScreen, icon: Wallet, path: 'money' },
  Notes: { component: NotesScreen, icon: NotebookPen, path: 'notes' },
};

export const STACK_SCREENS: ScreenTable<Omit<StackRoutes, 'Tabs'>> = {
  ...ASSISTANT_SCREENS,
  ...ATTENDANCE_SCREENS,
  ...BILL_SCREENS,
  ...BUSINESS_SCREENS,
  ...CONTACT_SCREENS,
  ...EXPORT_SCREENS,
  ...IMPORT_SCREENS,
  ...INVITATION_SCREENS,
  ...MESSAGE_SCREENS,
  ...MONEY_SCREENS,
  ...NOTE_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PEOPLE_SCREENS,
  ...PLAN_SCREENS,
  ...REMINDER_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...SPACE_SCREENS,
  ...TEAM_SCREENS,
  ...VERIFICATION_SCREENS,
};

export const DRAWER_ITEMS: {
  title: string;
  icon: IconComponent;
  screen: keyof StackRoutes;
}[] = [
  { title: 'Messages', icon: MessagesSquare, screen: 'Messages' },
  { title: 'Shared spaces', icon: HandCoins, screen: 'Spaces' },
  { title: 'Teams', icon: UsersRound, screen: 'Teams' },
  { title: 'Business', icon: Store, screen: 'Business' },
  { title: 'Contacts', icon: BookUser, screen: 'Contacts' },
  { title: 'Notifications', icon: Bell, screen: 'Notifications' },
  { title: 'Settings', icon: Settings, screen: 'Settings' },
];
