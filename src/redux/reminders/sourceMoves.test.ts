// An event or task moves after the first message of its reminder. The server runs the same cases.
import { HOUR_MS, toIsoInstant } from '@/domain/time';
import { updateEvent } from '@/redux/events/events';
import { updateTask } from '@/redux/tasks/tasks';
import type { Occurrence, Reminder } from '@/services/api/types';
import { buildEvent, buildTask } from '@/testing/planRecords';
import {
  buildOccurrenceTarget,
  buildReminder,
  buildSentOccurrence,
} from '@/testing/records';
import { createTestStore } from '@/testing/store';
import vectors from '../../../test-vectors/source-moves.json';
import {
  acknowledgeOccurrence,
  occurrenceSelectors,
  skipOccurrence,
  snoozeOccurrence,
} from './occurrences';

const buildEventTimes = (start_at: string) => ({
  start_at,
  end_at: toIsoInstant(Date.parse(start_at) + HOUR_MS),
});
const event = buildEvent(buildEventTimes(vectors.start_at));
const task = buildTask({ due_at: vectors.start_at });

function summarizeOccurrence({ status, scheduled_at, deliveries }: Occurrence) {
  const { due_at, next_channel } = deliveries[0]!;
  const next_step = due_at ? { due_at, next_channel } : null;
  return { status, scheduled_at, next_step };
}

describe.each(['event', 'task'] as const)('%s', kind => {
  const reminder = buildReminder({
    ...(vectors.reminder as Partial<Reminder>),
    due_at: vectors.sent_at,
    next_due_at: null,
    source_kind: kind,
    source_id: kind === 'event' ? event.id : task.id,
  });
  const target = buildOccurrenceTarget(reminder);
  const records = {
    events: [event],
    tasks: [task],
    reminders: [reminder],
    occurrences: [buildSentOccurrence(reminder)],
  };

  test.each(vectors.cases)(
    '$name',
    ({ action, action_fields, start_times, expected }) => {
      const store = createTestStore(records, Date.parse(vectors.now));
      if (action === 'snooze') {
        const until = Date.parse(action_fields!.until);
        store.dispatch(snoozeOccurrence(target, until));
      } else if (action === 'skip') {
        store.dispatch(skipOccurrence(target));
      } else if (action === 'acknowledge') {
        store.dispatch(acknowledgeOccurrence(target));
      }

      for (const startAt of start_times) {
        store.dispatch(
          kind === 'event'
            ? updateEvent(event.id, buildEventTimes(startAt))
            : updateTask(task.id, { due_at: startAt }),
        );
      }

      const occurrences = occurrenceSelectors.selectAll(store.getState());
      expect(occurrences.map(summarizeOccurrence)).toEqual([expected]);
    },
  );
});
