import { CommonActions, type NavigationProp } from '@react-navigation/native';
import type { StackRoutes } from '@/navigation/routes';
import type { Reminder } from '@/services/api/types';

type Route<Name extends keyof StackRoutes> = [Name, StackRoutes[Name]];

/** Returns the screen that stands for a managed reminder, or null for any other reminder. */
export function getSourceRoute({
  source_kind,
  source_id,
}: Reminder): Route<'TeamAlertDetail'> | Route<'EventAttendance'> | null {
  if (source_id === null) {
    return null;
  }
  switch (source_kind) {
    case 'team_alert':
      return ['TeamAlertDetail', { teamAlertId: source_id }];
    case 'team_event':
    case 'appointment':
      return ['EventAttendance', { eventId: source_id }];
    default:
      return null;
  }
}

export function openReminder(
  navigation: Pick<NavigationProp<StackRoutes>, 'dispatch'>,
  reminder: Reminder,
): void {
  const [name, params] =
    getSourceRoute(reminder) ??
    ([
      'ReminderDetail',
      { reminderId: reminder.id },
    ] satisfies Route<'ReminderDetail'>);
  navigation.dispatch(CommonActions.navigate(name, params));
}
