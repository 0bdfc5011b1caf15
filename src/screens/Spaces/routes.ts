import type { ScreenTable } from '@/navigation/routes';
import type { Schemas } from '@/services/api/types';
import { SettlementEditorScreen } from './SettlementEditorScreen';
import { SpaceDetailScreen } from './SpaceDetailScreen';
import { SpaceEditorScreen } from './SpaceEditorScreen';
import { SpacesScreen } from './SpacesScreen';

export type SpaceRoutes = {
  Spaces: undefined;
  SpaceDetail: { spaceId: string };
  /** Creates the space with this id if it does not exist. */
  SpaceEditor: { spaceId: string };
  /** Creates the settlement with this id, prefilled from `draft`, if it does not exist. */
  SettlementEditor: {
    settlementId: string;
    spaceId: string;
    draft?: Partial<Schemas['SettlementCreate']>;
  };
};

export const SPACE_SCREENS: ScreenTable<SpaceRoutes> = {
  Spaces: { component: SpacesScreen, path: 'spaces' },
  SpaceDetail: { component: SpaceDetailScreen, path: 'spaces/:spaceId' },
  SpaceEditor: { component: SpaceEditorScreen, isEditor: true },
  SettlementEditor: {
    component: SettlementEditorScreen,
    path: 'spaces/:spaceId/settlements/:settlementId',
    isEditor: true,
  },
};
