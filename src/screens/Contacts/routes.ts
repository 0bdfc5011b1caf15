import type { ScreenTable } from '../../navigation/routes';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactRoutes = {
  Contacts: undefined;
  /** Creates the contact with this id if it does not exist. */
  ContactEditor: { contactId: string };
};

export const CONTACT_SCREENS: ScreenTable<ContactRoutes> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  ContactEditor: {
    component: ContactEditorScreen,
    path: 'contacts/:contactId',
    isEditor: true,
  },
};
