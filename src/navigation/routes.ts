import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AssistantRoutes } from '@/screens/Assistant/routes';
import type { AttendanceRoutes } from '@/screens/Attendance/routes';
import type { VerificationRoutes } from '@/screens/Auth/routes';
import type { BillRoutes } from '@/screens/Bills/routes';
import type { BusinessRoutes } from '@/screens/Business/routes';
import type { ContactRoutes } from '@/screens/Contacts/routes';
import type { ExportRoutes } from '@/screens/Export/routes';
import type { ImportRoutes } from '@/screens/Import/routes';
import type { InvitationRoutes } from '@/screens/Invitations/routes';
import type { MessageRoutes } from '@/screens/Messages/routes';
import type { NotificationRoutes } from '@/screens/Notifications/routes';
import type { PeopleRoutes } from '@/screens/People/routes';
import type { PlanParams, PlanRoutes } from '@/screens/Plan/routes';
import type { NoteRoutes } from '@/screens/Notes/routes';
import type { MoneyRoutes } from '@/screens/Money/routes';
import type { ReminderRoutes } from '@/screens/Reminders/routes';
import type { SearchRoutes } from '@/screens/Search/routes';
import type { SettingsRoutes } from '@/screens/Settings/routes';
import type { SpaceRoutes } from '@/screens/Spaces/routes';
import type { TeamRoutes } from '@/screens/Teams/routes';
import type { Schemas } from '@/services/api/types';

export type AuthRoutes = {
  SignIn: undefined;
  Code: Schemas['CodeRequestResponse'];
};

export type TabRoutes = {
  Home: undefined;
  Reminders: undefined;
  Plan: PlanParams;
  Money: { month?: string } | undefined;
  Notes: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AssistantRoutes &
  AttendanceRoutes &
  BillRoutes &
  BusinessRoutes &
  ContactRoutes &
  ExportRoutes &
  ImportRoutes &
  InvitationRoutes &
  MessageRoutes &
  MoneyRoutes &
  NoteRoutes &
  NotificationRoutes &
  PeopleRoutes &
  PlanRoutes &
  ReminderRoutes &
  SearchRoutes &
  SettingsRoutes &
  SpaceRoutes &
  TeamRoutes &
  VerificationRoutes;

export type DrawerRoutes = { Stack: NavigatorScreenParams<StackRoutes> };

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

interface ScreenDefinition<Name extends keyof StackRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link after `belfry://`. */
  path?: string;
  isEditor?: boolean;
}

export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ScreenDefinition<Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
