import type { ScreenTable } from '@/navigation/routes';
import { ImportScreen } from './ImportScreen';

export type ImportRoutes = {
  /** `spaceId` is where a statement or a Splitwise file goes by default. */
  Import: { spaceId?: string } | undefined;
};

export const IMPORT_SCREENS: ScreenTable<ImportRoutes> = {
  Import: { component: ImportScreen, path: 'import' },
};
