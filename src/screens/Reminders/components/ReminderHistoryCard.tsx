import { useMemo } from 'react';
import { HistoryCard } from '@/components/history/HistoryCard';
import { buildHistory } from '@/domain/reminders/history';
import { getLocalDate } from '@/domain/time';
import type { Contact, Occurrence, Reminder } from '@/services/api/types';

interface ReminderHistoryCardProps {
  reminder: Reminder;
  occurrences: Occurrence[];
  /** The only recipient; undefined for the owner. */
  contact: Contact | undefined;
  now: number;
}

export function ReminderHistoryCard({
  reminder,
  occurrences,
  contact,
  now,
}: ReminderHistoryCardProps) {
  const today = getLocalDate(now, contact?.time_zone);
  const history = useMemo(
    () => buildHistory([[reminder, occurrences]], contact, today),
    [reminder, occurrences, contact, today],
  );
  return (
    <HistoryCard history={history} contact={contact} reminderId={reminder.id} />
  );
}
