import type { Space } from '@/domain/money/types';
import { findPlannedOccurrenceFrom } from '@/domain/reminders/schedule';
import { sessionSlice } from '@/redux/account/session';
import { billSelectors } from '@/redux/bills/bills';
import { eventSelectors } from '@/redux/events/events';
import { habitSelectors } from '@/redux/habits/habits';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { taskSelectors } from '@/redux/tasks/tasks';
import type { Reminder } from '@/services/api/types';
import { buildBill, buildMember, SPACE_ID } from './money';
import { buildEvent, buildHabit, buildTask } from './planRecords';
import { buildReminder, TEST_USER } from './records';
import { createTestStore, TEST_NOW } from './store';

const SOURCES = {
  task: { buildRecord: buildTask, selectors: taskSelectors },
  habit: { buildRecord: buildHabit, selectors: habitSelectors },
  event: { buildRecord: buildEvent, selectors: eventSelectors },
  bill: { buildRecord: buildBill, selectors: billSelectors },
};

/** Creates a store with one record of the source kind `kind`, and a reminder for each of `reminderFields`. */
export function createLinkedStore(
  kind: string,
  sourceFields: object,
  ...reminderFields: Partial<Reminder>[]
) {
  const source_kind = kind as keyof typeof SOURCES;
  const { buildRecord, selectors } = SOURCES[source_kind];
  const source = buildRecord(sourceFields);
  const reminders = reminderFields.map(fields =>
    buildReminder({
      due_at: '2027-01-08T09:00:00Z',
      source_kind,
      source_id: source.id,
      ...fields,
    }),
  );
  const store = createTestStore({
    users: [TEST_USER],
    spaces: [{ id: SPACE_ID, kind: 'personal', currency: 'EUR' } as Space],
    space_members: [buildMember({ user_id: TEST_USER.id })],
    [selectors.entity]: [source],
    reminders,
  });
  store.dispatch(sessionSlice.actions.userChanged(TEST_USER.id));
  return {
    store,
    sourceId: source.id,
    /** Returns the next occurrence of the first reminder, or the one at or after `from`. */
    getTarget(from = TEST_NOW) {
      const reminder = reminderSelectors.selectById(
        store.getState(),
        reminders[0]!.id,
      )!;
      return { reminder, ...findPlannedOccurrenceFrom(reminder, from)! };
    },
    getSource: () => selectors.selectById(store.getState(), source.id),
    getReminder: (index = 0) =>
      reminderSelectors.selectById(store.getState(), reminders[index]!.id)!,
  };
}
