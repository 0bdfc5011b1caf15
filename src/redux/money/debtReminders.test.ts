import { buildEqualSplit } from '@/domain/money/splits';
import { sessionSlice } from '@/redux/account/session';
import { buildExpenseCreate, buildMember, buildSpace } from '@/testing/money';
import { buildReminder } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { selectIdleReminderIds } from './debtReminders';
import { createExpense } from './expenses';

const maya = buildMember({ name: 'Maya', user_id: 'maya' });
const jonas = buildMember();
const reminder = buildReminder({
  due_at: '2027-01-09T09:00:00Z',
  source_kind: 'debt',
  source_id: jonas.id,
});

function createStore() {
  const store = createTestStore({
    spaces: [buildSpace()],
    space_members: [maya, jonas],
    reminders: [reminder],
  });
  store.dispatch(sessionSlice.actions.userChanged('maya'));
  return store;
}

test('a debt reminder is idle while nothing is owed', () => {
  expect(selectIdleReminderIds(createStore().getState())).toEqual([
    reminder.id,
  ]);
});

test('a new debt resumes its reminder', () => {
  const store = createStore();

  store.dispatch(
    createExpense(
      buildExpenseCreate(500, buildEqualSplit(500, maya.id, [jonas.id])),
    ),
  );

  expect(selectIdleReminderIds(store.getState())).toEqual([]);
});
