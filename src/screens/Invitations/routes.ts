import type { ScreenTable } from '@/navigation/routes';
import { InvitationCodeScreen } from './InvitationCodeScreen';
import { InvitationScreen } from './InvitationScreen';

export type InvitationRoutes = {
  Invitation: { code: string };
  InvitationCode: undefined;
};

export const INVITATION_SCREENS: ScreenTable<InvitationRoutes> = {
  Invitation: { component: InvitationScreen, path: 'invite/:code' },
  InvitationCode: { component: InvitationCodeScreen, path: 'invite' },
};
