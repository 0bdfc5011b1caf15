import type { ScreenTable } from '../../navigation/routes';
import type { Schemas } from '../../services/api/types';
import { ReminderDetailScreen } from './ReminderDetailScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { withSourceRedirect } from './withSourceRedirect';

export type ReminderDraft = Partial<Omit<Schemas['ReminderCreate'], 'id'>>;

export type ReminderRoutes = {
  ReminderDetail: { reminderId: string };
  /** Creates the reminder with this id, prefilled from `draft`, if it does not exist. */
  ReminderEditor: { reminderId: string; draft?: ReminderDraft };
};

export const REMINDER_SCREENS: ScreenTable<ReminderRoutes> = {
  ReminderDetail: {
    component: withSourceRedirect(ReminderDetailScreen),
    path: 'reminders/:reminderId',
  },
  ReminderEditor: {
    component: withSourceRedirect(ReminderEditorScreen),
    isEditor: true,
  },
};
