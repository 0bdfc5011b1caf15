import type { ScreenTable } from '@/navigation/routes';
import type { TeamAlertDraft } from '@/redux/teams/teamAlerts';
import { TeamAlertDetailScreen } from './TeamAlertDetailScreen';
import { TeamAlertEditorScreen } from './TeamAlertEditorScreen';
import { TeamDetailScreen } from './TeamDetailScreen';
import { TeamEditorScreen } from './TeamEditorScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamRoutes = {
  Teams: undefined;
  TeamDetail: { teamId: string };
  /** Creates the team with this id if it does not exist. */
  TeamEditor: { teamId: string };
  TeamAlertDetail: { teamAlertId: string };
  /** Creates the alert with this id, prefilled from `draft`, if it does not exist. */
  TeamAlertEditor: { teamAlertId: string; draft?: TeamAlertDraft };
};

export const TEAM_SCREENS: ScreenTable<TeamRoutes> = {
  Teams: { component: TeamsScreen, path: 'teams' },
  TeamDetail: { component: TeamDetailScreen, path: 'teams/:teamId' },
  TeamEditor: { component: TeamEditorScreen, isEditor: true },
  TeamAlertDetail: {
    component: TeamAlertDetailScreen,
    path: 'team-alerts/:teamAlertId',
  },
  TeamAlertEditor: { component: TeamAlertEditorScreen, isEditor: true },
};
