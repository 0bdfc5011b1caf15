import { listQueuedWrites } from '@/testing/store';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { DateTimePicker } from '@/platform/native/DateTimePicker';
import { lockSlice } from '@/redux/account/lock';
import { restoreSession } from '@/redux/account/session';
import { changeAppState } from '@/testing/changeAppState';
import { launchApp, pressControl } from '@/testing/launchApp';
import { TEST_USER } from '@/testing/records';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const {
  bills,
  contacts,
  events,
  expenses,
  habits,
  notes,
  reminders,
  spaces,
  tasks,
  teams,
} = SAMPLE_ACCOUNT;
const GREETING = 'Morning, Maya';
let consoleError: jest.SpyInstance;

/** A phone cannot render these, but the test renderer and a browser can. */
function listStringsOutsideText(node: typeof screen.root | string): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return String(node.type) === 'Text'
    ? []
    : node.children.flatMap(listStringsOutsideText);
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

describe('without an error', () => {
  let app: Awaited<ReturnType<typeof launchApp>>;

  beforeEach(async () => {
    app = await launchApp({ DateTimePicker });
  });

  afterEach(() => {
    expect(consoleError).not.toHaveBeenCalled();
    expect(listStringsOutsideText(screen.root)).toEqual([]);
  });

  test.each([
    ['Home', GREETING],
    ['Reminders', 'Tablets'],
    ['Plan', 'Dentist'],
    ['Money', 'Lunch'],
    ['Notes', 'Shopping'],
  ])('the %s tab renders', async (tab, expectedText) => {
    await pressControl(tab, 'tab');

    expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
  });

  test.each([
    ['reminders', 'New reminder', 'Save reminder'],
    ['plan', 'New event', 'Save event'],
    ['plan?view=tasks', 'New task', 'Quick add'],
    ['plan?view=habits', 'New habit', 'Save habit'],
    ['money', 'New expense', 'Save expense'],
    ['notes', 'New note', 'Saves as you type'],
    ['bills', 'New bill', 'Save bill'],
    ['budgets', 'New category', 'Save category'],
    ['spaces', 'New space', 'Create space'],
    ['teams', 'New team', 'Save team'],
    ['contacts', 'New contact', 'Save contact'],
  ])('%s opens the editor "%s"', async (path, button, expectedText) => {
    await app.openLink(path);
    await pressControl(button);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Every day at 09:00', `reminders/${reminders[0].id}`],
    ['Edit task', `tasks/${tasks[0].id}`],
    ['Edit appointment', `events/${events[0].id}`],
    ['Book again', `events/${events[0].id}/attendance`],
    ['Current streak', `habits/${habits[0].id}`],
    ['Timeline', 'plan?period=month'],
    ['Edit expense', `expenses/${expenses[1].id}`],
    ['Edit bill', `bills/${bills[0].id}`],
    ['Add item', `notes/${notes[0].id}`],
    ['Jonas owes you', `spaces/${spaces[0].id}`],
    ['Rehearsal moved', `teams/${teams[0].id}`],
    ['Overview', `people/${contacts[0].id}`],
    ['Your history', 'history'],
    ['Say it once', 'assistant'],
    ['Find anything', 'search'],
    ['Reaching you', 'settings'],
  ])('the screen with "%s" renders', async (expectedText, path) => {
    await app.openLink(path);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a row announces its status chip', async () => {
    await app.openLink('plan?view=tasks');

    expect(
      screen.getByRole('button', { name: /^Recycling/ }),
    ).toHaveAccessibilityValue({ text: 'Overdue' });
  });

  test('a form scrolls to a focused field that the keyboard would cover', async () => {
    const input = {
      measureLayout: jest.fn((_ancestor, onSuccess) =>
        onSuccess(0, 700, 300, 50),
      ),
    };
    await app.openLink(`contacts/${contacts[0].id}`);
    act(() =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { height: 300 },
      }),
    );
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce(input as never);

    fireEvent(screen.getByLabelText('E-mail address'), 'layout', {
      nativeEvent: { layout: { height: 400 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 390 });
  });

  describe('with an open sheet', () => {
    beforeEach(async () => {
      await app.openLink(`bills/${bills[0].id}`);
      await pressControl(/^Next due/);
    });

    test('the sheet is accessible', () => {
      expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    });

    test('the screen behind it is hidden from screen readers', () => {
      expect(screen.queryByRole('button', { name: 'Save bill' })).toBeNull();
    });

    test('a link closes it', async () => {
      await app.openLink('settings');

      expect(screen.getByText('Reaching you')).toBeOnTheScreen();
    });
  });
});

test('the lock hides the content from the app switcher', async () => {
  const { store } = await launchApp();
  await act(async () => store.dispatch(lockSlice.actions.lockToggled(true)));

  await act(() => changeAppState('inactive'));

  expect(screen.queryByText(GREETING)).toBeNull();
});

describe('with an unreadable keychain', () => {
  beforeEach(async () => {
    const readCredentials = jest
      .fn()
      .mockRejectedValueOnce(new Error('keychain is locked'))
      .mockResolvedValue({ userId: TEST_USER.id, token: 'token' });
    await launchApp({
      credentialStore: { readCredentials, deleteCredentials: async () => {} },
    });
  });

  test('a retry restores the session', async () => {
    await pressControl('Try again');

    expect(screen.getByText(GREETING)).toBeOnTheScreen();
  });

  test('the user can sign in again', async () => {
    await pressControl('Sign in again');

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  let app: Awaited<ReturnType<typeof launchApp>>;

  function FailingPicker(): never {
    throw new Error('render failed');
  }

  beforeEach(async () => {
    app = await launchApp({ DateTimePicker: FailingPicker });
    await pressControl('Read', 'checkbox');
    await app.openLink(`bills/${bills[0].id}`);
    await pressControl(/^Next due/);
  });

  test('a retry shows Home with the queued write', async () => {
    await pressControl('Try again');

    expect(screen.getByRole('checkbox', { name: 'Read' })).toBeChecked();
  });

  test('signing in again keeps the queued write', async () => {
    await pressControl('Sign in again');
    await act(() => app.store.dispatch(restoreSession()));

    expect(listQueuedWrites(app.store)).toHaveLength(1);
  });
});
