import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';
import { Banner } from '..';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import {
  listZoneMoveEffects,
  predictTaskMove,
} from '@/redux/reminders/timeZoneChange';
import { selectTasksById } from '@/redux/tasks/taskSelectors';
import type { Reminder } from '@/services/api/types';
import { formatCount } from '@/text/phrases';
import { describeTodayChange } from '@/text/reminders/todayChanges';

const MAX_SENTENCE_COUNT = 3;

/** Says, before it is saved, how an edit changes what is sent today. */
export function TodayChangesBanner({ sentences }: { sentences: string[] }) {
  const lines = sentences.slice(0, MAX_SENTENCE_COUNT);
  if (sentences.length > MAX_SENTENCE_COUNT) {
    lines.push(
      `And ${formatCount(sentences.length - MAX_SENTENCE_COUNT, 'more change')}.`,
    );
  }
  return lines.length > 0 ? (
    <Banner
      icon={CalendarClock}
      title="What this means for today"
      message={lines.join('\n')}
    />
  ) : null;
}

/** The banner for a move of `reminders` to the same wall-clock times in `timeZone`. */
export function ZoneMoveBanner({
  reminders,
  timeZone,
}: {
  reminders: Reminder[];
  timeZone: string;
}) {
  const now = useNow();
  const user = useUser();
  const tasksById = useAppSelector(selectTasksById);
  const occurrences = useAppSelector(selectOccurrencesByReminderId);
  const contactsById = useAppSelector(selectContactsById);
  const sentences = useMemo(
    () =>
      reminders.flatMap(reminder => {
        const task = tasksById.get(reminder.source_id ?? '');
        return listZoneMoveEffects(
          reminder,
          occurrences.get(reminder.id) ?? [],
          contactsById,
          timeZone,
          now,
          task && predictTaskMove(task, user, timeZone),
        ).map(
          change =>
            `${reminder.title}: ${describeTodayChange(change, reminder.time_zone, timeZone)}`,
        );
      }),
    [reminders, occurrences, contactsById, tasksById, user, timeZone, now],
  );
  return <TodayChangesBanner sentences={sentences} />;
}
