import type { ScreenTable } from '@/navigation/routes';
import { ExportScreen } from './ExportScreen';

export type ExportRoutes = {
  /** Starts with the personal space and the current month by default. */
  Export: { spaceId?: string; month?: string } | undefined;
};

export const EXPORT_SCREENS: ScreenTable<ExportRoutes> = {
  Export: { component: ExportScreen, path: 'export' },
};
