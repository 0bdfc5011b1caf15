import type { ScreenTable } from '@/navigation/routes';
import { BusinessProfileEditorScreen } from './BusinessProfileEditorScreen';
import { BusinessScreen } from './BusinessScreen';
import { ClientDetailScreen } from './ClientDetailScreen';

export type BusinessRoutes = {
  Business: undefined;
  BusinessProfileEditor: undefined;
  ClientDetail: { contactId: string };
};

export const BUSINESS_SCREENS: ScreenTable<BusinessRoutes> = {
  Business: { component: BusinessScreen, path: 'business' },
  BusinessProfileEditor: {
    component: BusinessProfileEditorScreen,
    isEditor: true,
  },
  ClientDetail: { component: ClientDetailScreen, path: 'clients/:contactId' },
};
