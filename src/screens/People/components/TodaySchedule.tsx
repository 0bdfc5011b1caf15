import { useMemo } from 'react';
import { SectionHeader } from '@/components';
import { HistoryEntryRow } from '@/components/history/HistoryEntryRow';
import { PagedRowCard } from '@/components/PagedRowCard';
import { listHistoryEntries } from '@/domain/reminders/history';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonReminders } from '@/redux/reminders/personReminders';
import type { Contact } from '@/services/api/types';

/** A person's day, in their time zone. `contact` is undefined for the owner. */
export function TodaySchedule({
  contact,
  now,
}: {
  contact: Contact | undefined;
  now: number;
}) {
  const reminders = useAppSelector(state =>
    selectPersonReminders(state, contact),
  );
  const today = getLocalDate(now, contact?.time_zone);
  const entries = useMemo(
    () => listHistoryEntries(reminders, contact, today, today),
    [reminders, contact, today],
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Today" />
      <PagedRowCard
        items={entries}
        renderItem={entry => (
          <HistoryEntryRow
            key={`${entry.item.reminder.id}:${entry.item.scheduledAt}`}
            entry={entry}
            timeZone={contact?.time_zone}
          />
        )}
      />
    </>
  );
}
