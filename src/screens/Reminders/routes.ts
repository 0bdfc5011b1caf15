import type { ScreenTable } from '@/navigation/routes';
import type { ReminderDraft, ReminderFormValues } from '@/forms/reminderForm';
import { ReminderDetailScreen } from './ReminderDetailScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { withSourceRedirect } from './withSourceRedirect';

export type ReminderRoutes = {
  ReminderDetail: { reminderId: string };
  /** Creates the reminder with this id, prefilled from `draft`, if it does not exist. */
  ReminderEditor: {
    reminderId: string;
    draft?: ReminderDraft;
    proposedValues?: Partial<ReminderFormValues>;
  };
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
