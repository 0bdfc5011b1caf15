import { screen } from '@testing-library/react-native';
import type { Task } from '@/domain/tasks/task';
import { taskSelectors } from '@/redux/tasks/tasks';
import { launchApp, pressControl } from '@/testing/launchApp';
import { buildTask } from '@/testing/planRecords';
import { buildReminder } from '@/testing/records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const TASK = buildTask({ due_date: '2027-01-20' });
const DONE_TASK = { ...TASK, done_at: '2027-01-08T09:00:00Z' };
let app: Awaited<ReturnType<typeof launchApp>>;

async function openEditor(task: Task) {
  await app.receiveRecords({ tasks: [task] });
  await app.openLink(`tasks/${task.id}`);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
});

test('the interval after completion is stated only while it applies', async () => {
  const caption = 'Due again 1 week after it’s done';
  await openEditor({ ...TASK, repeat_rule: 'FREQ=WEEKLY' });
  expect(screen.queryByText(caption)).toBeNull();

  await pressControl(/^Count from completion/, 'switch');

  expect(screen.getByText(caption)).toBeTruthy();
});

test('a task that is completed elsewhere meanwhile is ticked and offers no reminder', async () => {
  await openEditor(TASK);

  await app.receiveRecords({ tasks: [DONE_TASK] });

  expect(screen.getByRole('checkbox', { name: 'Done' })).toBeChecked();
  expect(screen.queryByRole('switch', { name: /^Remind me/ })).toBeNull();
});

test('unticking reopens a task that was completed elsewhere meanwhile', async () => {
  await openEditor(TASK);
  await app.receiveRecords({ tasks: [DONE_TASK] });

  await pressControl('Done', 'checkbox');
  await pressControl('Save task');

  expect(
    taskSelectors.selectById(app.store.getState(), TASK.id)?.done_at,
  ).toBeNull();
});

test('a reminder time after the deadline is shown as the lead that replaces it', async () => {
  const reminder = buildReminder({
    source_kind: 'task',
    source_id: TASK.id,
    lead: { days: 0, time: '15:00' },
  });
  await openEditor({ ...TASK, due_date: null, due_at: '2027-01-20T08:00:00Z' });

  await app.receiveRecords({ reminders: [reminder] });

  expect(screen.getByRole('checkbox', { name: '30 min before' })).toBeChecked();
  expect(screen.queryByText(/15:00/)).toBeNull();
});
