// An event or task moves after the first message of its reminder. The server runs the same cases.
import { listOutdatedDeliveries } from '@/domain/reminders/announcements';
import { HOUR_MS, toIsoInstant } from '@/domain/time';
import { updateEvent } from '@/redux/events/events';
import { updateTask } from '@/redux/tasks/tasks';
import type { Occurrence, Reminder } from '@/services/api/types';
import { buildEvent, buildTask } from '@/testing/planRecords';
import {
  buildContact,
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
import { selectSourceReminders } from './sourceReminders';

interface Moves {
  action?: string;
  action_fields?: { until: string };
  start_times: string[];
}

const NOW = Date.parse(vectors.now);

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

function buildLinkedReminder(kind: 'event' | 'task'): Reminder {
  return buildReminder({
    ...(vectors.reminder as Partial<Reminder>),
    due_at: vectors.sent_at,
    next_due_at: null,
    source_kind: kind,
    source_id: kind === 'event' ? event.id : task.id,
  });
}

/** Returns the state after the action and the moves of one case. */
function applyMoves(
  reminder: Reminder,
  occurrence: Occurrence,
  { action, action_fields, start_times }: Moves,
) {
  const records = {
    events: [event],
    tasks: [task],
    reminders: [reminder],
    occurrences: [occurrence],
  };
  const store = createTestStore(records, NOW);
  const target = buildOccurrenceTarget(reminder);
  if (action === 'snooze') {
    store.dispatch(snoozeOccurrence(target, Date.parse(action_fields!.until)));
  } else if (action === 'skip') {
    store.dispatch(skipOccurrence(target));
  } else if (action === 'acknowledge') {
    store.dispatch(acknowledgeOccurrence(target));
  }
  for (const startAt of start_times) {
    store.dispatch(
      reminder.source_kind === 'event'
        ? updateEvent(event.id, buildEventTimes(startAt))
        : updateTask(task.id, { due_at: startAt }),
    );
  }
  return store.getState();
}

describe.each(['event', 'task'] as const)('%s', kind => {
  const reminder = buildLinkedReminder(kind);

  test.each(vectors.cases)('$name', ({ expected, ...moves }) => {
    const state = applyMoves(reminder, buildSentOccurrence(reminder), moves);

    const occurrences = occurrenceSelectors.selectAll(state);
    expect(occurrences.map(summarizeOccurrence)).toEqual([expected]);
  });
});

describe('an event that was announced to a contact', () => {
  const dad = buildContact();
  const reminder = { ...buildLinkedReminder('event'), recipient_ids: [dad.id] };
  const occurrence = buildSentOccurrence(reminder);
  const delivery = occurrence.deliveries.find(({ is_owner }) => !is_owner)!;
  delivery.attempts[0]!.announced_start = vectors.start_at;

  test.each(vectors.contact_cases)('$name', ({ is_reminded, ...moves }) => {
    const state = applyMoves(reminder, occurrence, moves);

    const occurrences = occurrenceSelectors.selectAll(state);
    const [moved] = selectSourceReminders(state, {
      kind: 'event',
      id: event.id,
    });
    const deliveries = listOutdatedDeliveries(
      occurrences[0]!,
      moved!,
      occurrences,
      NOW,
    );
    expect(deliveries.map(({ contact_id }) => contact_id)).toEqual(
      is_reminded ? [dad.id] : [],
    );
  });
});
