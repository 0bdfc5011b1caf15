import { useMemo } from 'react';
import type { CalendarEvent } from '@/domain/calendar/events';
import { sortByNumber } from '@/domain/collections';
import {
  listReminderItems,
  type ReminderFilter,
  type ReminderItem,
} from '@/domain/reminders/reminderList';
import { splitUpcomingEvents } from '@/domain/teams/attendedEvents';
import { useAppSelector } from '@/hooks/useStore';
import { selectEventsByAttendeeId } from '@/redux/teams/attendance';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { reminderSelectors } from '@/redux/reminders/reminders';

/** Returns a client's appointments and reminders, with a title before each section that is not empty. */
export function useClientActivity(
  contactId: string,
  now: number,
): (CalendarEvent | ReminderItem | string)[] {
  const events = useAppSelector(selectEventsByAttendeeId).get(contactId);
  const allReminders = useAppSelector(reminderSelectors.selectAll);
  const occurrences = useAppSelector(selectOccurrencesByReminderId);

  return useMemo(() => {
    const { upcomingEvents, pastEvents } = splitUpcomingEvents(
      events ?? [],
      now,
    );
    const reminders = allReminders.filter(reminder =>
      reminder.recipient_ids.includes(contactId),
    );
    const listItems = (filter: ReminderFilter) =>
      listReminderItems(reminders, occurrences, filter, now);
    const sections = {
      Appointments: upcomingEvents,
      'Waiting for an answer': listItems('sent'),
      'Upcoming reminders': listItems('upcoming').filter(
        item => item.occurrence?.status !== 'sending',
      ),
      'Past reminders': sortByNumber(
        [...listItems('done'), ...listItems('failed')],
        item => -item.dueAt,
      ),
      'Past appointments': pastEvents,
    };
    return Object.entries(sections).flatMap(([title, items]) =>
      items.length > 0 ? [title, ...items] : [],
    );
  }, [events, allReminders, occurrences, contactId, now]);
}
