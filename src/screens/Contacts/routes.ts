import type { ScreenTable } from '@/navigation/routes';
import type { Schemas } from '@/services/api/types';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactRoutes = {
  Contacts: undefined;
  /** Creates the contact with this id, prefilled from `draft`, if it does not exist. */
  ContactEditor: {
    contactId: string;
    draft?: Partial<Omit<Schemas['ContactCreate'], 'id'>>;
  };
};

export const CONTACT_SCREENS: ScreenTable<ContactRoutes> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  ContactEditor: {
    component: ContactEditorScreen,
    path: 'contacts/:contactId',
    isEditor: true,
  },
};
