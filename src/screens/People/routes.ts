import type { ScreenTable } from '@/navigation/routes';
import { OwnHistoryScreen } from './OwnHistoryScreen';
import { PersonScreen } from './PersonScreen';
import { ThreadScreen } from './ThreadScreen';

export type PeopleRoutes = {
  OwnHistory: undefined;
  Person: { contactId: string };
  /** A person's page, opened at its messages. `threadId` is a contact's id, or an address that no contact has. */
  Thread: { threadId: string };
};

export const PEOPLE_SCREENS: ScreenTable<PeopleRoutes> = {
  OwnHistory: { component: OwnHistoryScreen, path: 'history' },
  Person: { component: PersonScreen, path: 'people/:contactId' },
  Thread: { component: ThreadScreen, path: 'messages/:threadId' },
};
