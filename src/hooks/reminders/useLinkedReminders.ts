import { shallowEqual } from 'react-redux';
import {
  buildUnopenedOccurrence,
  listOutdatedDeliveries,
} from '@/domain/reminders/announcements';
import type { ReminderSource } from '@/domain/reminders/reminderSource';
import { findNextOccurrence } from '@/domain/reminders/schedule';
import {
  listChangeableOccurrences,
  predictAlignment,
} from '@/domain/reminders/scheduleChanges';
import { getDueTime, isOpen } from '@/domain/reminders/occurrences';
import { listRemainingSteps } from '@/domain/reminders/remainingSteps';
import {
  findLeadAfterChange,
  getTiming,
  isLead,
  isSameTiming,
  matchTimings,
  toTimingFields,
  type Timing,
  type TimingEdit,
} from '@/domain/reminders/timings';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { REMINDER_DEFAULTS } from '@/redux/reminders/reminders';
import { selectSourceReminders } from '@/redux/reminders/sourceReminders';
import { selectTriggerContext } from '@/redux/reminders/stepContext';
import { toIsoInstant } from '@/domain/time';
import type { Occurrence, Reminder } from '@/services/api/types';
import { useServices } from '../useServices';
import { useAppSelector } from '../useStore';

/** `source` has the editor's unsaved values. `editedTimings` is null until the user changes the stored ones. */
export function useLinkedReminders(
  source: ReminderSource,
  editedTimings: Timing[] | null,
  now: number,
) {
  const { device } = useServices().platform;
  const reminders = useAppSelector(
    state => selectSourceReminders(state, source),
    shallowEqual,
  );
  const occurrencesByReminderId = useAppSelector(selectOccurrencesByReminderId);
  const stepContext = useAppSelector(selectTriggerContext);
  const timings =
    editedTimings ??
    reminders.map(
      reminder =>
        findLeadAfterChange(reminder, source, now) ?? getTiming(reminder),
    );
  const edits = matchTimings(source.kind, reminders, timings);
  const leadOccurrences = edits.flatMap(({ reminder }) =>
    reminder?.lead ? (occurrencesByReminderId.get(reminder.id) ?? []) : [],
  );

  function listDueTimes({ reminder, timing }: TimingEdit): number[] {
    const keepsOwnSchedule =
      reminder && !reminder.lead && isSameTiming(getTiming(reminder), timing);
    const saved: Reminder = {
      ...REMINDER_DEFAULTS,
      id: source.id,
      title: source.title,
      channels: [],
      time_zone: device.getTimeZone(),
      ...reminder,
      ...toTimingFields(timing, now),
      ...(keepsOwnSchedule && reminder),
      next_due_at: toIsoInstant(now),
      source: { ...source, leads: timings.filter(isLead) },
    };
    const occurrences = occurrencesByReminderId.get(saved.id) ?? [];
    const announcesNewStart = (occurrence: Occurrence) =>
      listOutdatedDeliveries(occurrence, saved, leadOccurrences, now).length >
      0;
    const unopened = buildUnopenedOccurrence(saved, occurrences, now);
    if (unopened && announcesNewStart(unopened)) {
      return [now];
    }
    const storedTimes = listChangeableOccurrences(occurrences, now).flatMap(
      occurrence => {
        const aligned = predictAlignment(occurrence, saved, occurrences, now);
        if (!aligned) {
          return [];
        }
        if (announcesNewStart(aligned)) {
          return now;
        }
        const startsAtOnce =
          aligned.status === 'sending' &&
          aligned.scheduled_at !== occurrence.scheduled_at;
        if (aligned.status === 'scheduled' || startsAtOnce) {
          return getDueTime(aligned);
        }
        // An overdue step waits for Save only if Save resumes its occurrence.
        return listRemainingSteps(saved, aligned, stepContext)
          .map(step => step.dueAt)
          .filter(dueAt => dueAt > now || !isOpen(occurrence));
      },
    );
    return [
      ...storedTimes,
      findNextOccurrence(saved, occurrences, now)?.scheduledAt ?? Infinity,
    ];
  }

  const nextAt = Math.min(...edits.flatMap(listDueTimes));
  return {
    source,
    timings,
    keptReminders: edits.flatMap(edit => edit.reminder ?? []),
    /** When the first of them is sent after Save. */
    nextAt: Number.isFinite(nextAt) ? nextAt : undefined,
  };
}

export type LinkedReminders = ReturnType<typeof useLinkedReminders>;
