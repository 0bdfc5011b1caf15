import type { ScreenTable } from '@/navigation/routes';
import { BusinessProfileEditorScreen } from './BusinessProfileEditorScreen';
import { BusinessScreen } from './BusinessScreen';

export type BusinessRoutes = {
  Business: undefined;
  BusinessProfileEditor: undefined;
};

export const BUSINESS_SCREENS: ScreenTable<BusinessRoutes> = {
  Business: { component: BusinessScreen, path: 'business' },
  BusinessProfileEditor: {
    component: BusinessProfileEditorScreen,
    isEditor: true,
  },
};
