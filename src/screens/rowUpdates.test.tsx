import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { SwipeRow } from '@/components/SwipeRow';
import { ServicesContext } from '@/hooks/useServices';
import { UserContext } from '@/hooks/useUser';
import { buildExpense, saveExpense } from '@/redux/money/expenses';
import { DEFAULT_SPACE_SETTINGS } from '@/redux/money/spaces';
import { replaceNoteContent } from '@/redux/notes/noteEdits';
import { updateReminder } from '@/redux/reminders/reminders';
import { updateTask } from '@/redux/tasks/tasks';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { buildExpenseCreate, SPACE_ID } from '@/testing/money';
import { buildTask } from '@/testing/planRecords';
import { buildNote, buildReminder, TEST_USER } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { TestDevice } from '@/testing/TestDevice';
import { MoneyScreen } from '@/screens/Money/MoneyScreen';
import { NotesScreen } from '@/screens/Notes/NotesScreen';
import { TasksView } from '@/screens/Plan/tasks/TasksView';
import { RemindersScreen } from '@/screens/Reminders/RemindersScreen';

// Each row renders one `SwipeRow`, so its calls count the rows' renders.
jest.mock('@/components/SwipeRow', () => ({ SwipeRow: jest.fn(() => null) }));
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = jest.requireActual('react-native');
  return {
    // Unlike FlashList, FlatList remounts an item that moves to another column.
    FlashList: (props: object) => (
      <FlatList {...props} numColumns={1} ListHeaderComponent={null} />
    ),
  };
});
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: () => ({}),
  useRoute: () => ({}),
}));
jest.mock('expo-linear-gradient', () => ({}));
jest.mock('react-native-gifted-charts', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const task = buildTask({ title: 'B' });
const note = buildNote();
const reminder = buildReminder();
const expenseBody = buildExpenseCreate(1200);
const expense = buildExpense(expenseBody, TEST_NOW);
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  disableWebSockets();
  device = new TestDevice();
  device.startProcess();
  await device.services.ready;
  await device.receiveRecords({
    spaces: [
      {
        id: SPACE_ID,
        ...DEFAULT_SPACE_SETTINGS,
        kind: 'personal',
        name: 'Personal',
        currency: 'EUR',
        created_at: TEST_USER.created_at,
      },
    ],
    tasks: [task, buildTask({ title: 'A' }), buildTask({ title: 'C' })],
    notes: [note, buildNote(), buildNote()],
    reminders: [reminder, buildReminder(), buildReminder()],
    expenses: [
      expense,
      ...[100, 200].map(amount =>
        buildExpense(buildExpenseCreate(amount), TEST_NOW),
      ),
    ],
  });
});

function takeRenderedIds() {
  const ids = jest.mocked(SwipeRow).mock.calls.map(([props]) => props.itemKey);
  jest.mocked(SwipeRow).mockClear();
  return ids;
}

describe.each([
  {
    entity: 'tasks',
    Screen: TasksView,
    id: task.id,
    edit: updateTask(task.id, { title: 'Bins' }),
  },
  {
    entity: 'notes',
    Screen: NotesScreen,
    id: note.id,
    edit: replaceNoteContent(note, { body: 'Milk' }),
  },
  {
    entity: 'reminders',
    Screen: RemindersScreen,
    id: reminder.id,
    edit: updateReminder(reminder.id, { title: 'Drops' }),
  },
  {
    entity: 'expenses',
    Screen: MoneyScreen,
    id: expense.id,
    edit: saveExpense({ ...expenseBody, note: 'Dinner' }, expense),
  },
])('an edit of one of the $entity', ({ Screen, id, edit }) => {
  test('renders its row only', () => {
    const { services } = device;
    render(
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <UserContext value={TEST_USER}>
            <Screen />
          </UserContext>
        </Provider>
      </ServicesContext>,
    );
    expect(new Set(takeRenderedIds()).size).toBe(3);

    act(() => services.store.dispatch(edit));

    expect(takeRenderedIds()).toEqual([id]);
  });
});
