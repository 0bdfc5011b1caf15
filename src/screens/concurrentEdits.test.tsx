import { act, fireEvent, screen } from '@testing-library/react-native';
import { createId } from '@/domain/ids';
import { buildEqualSplit } from '@/domain/money/splits';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { categorySelectors } from '@/redux/money/categories';
import { buildExpense, expenseSelectors } from '@/redux/money/expenses';
import { settlementSelectors } from '@/redux/money/settlements';
import type { EntityName } from '@/services/api/types';
import { launchApp, pressControl } from '@/testing/launchApp';
import { buildExpenseCreate } from '@/testing/money';
import { SAMPLE_ACCOUNT } from '@/testing/sampleAccount';
import { buildSyncPage, listQueuedWrites, TEST_NOW } from '@/testing/store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

const [sharedSpace] = SAMPLE_ACCOUNT.spaces;
const [, maya, jonas] = SAMPLE_ACCOUNT.space_members;
let app: Awaited<ReturnType<typeof launchApp>>;

async function receiveDeletion(entity: EntityName, id: string) {
  const changes = { [entity]: { records: [], deleted_ids: [id] } };
  await act(async () =>
    app.store.dispatch(pageReceived(buildSyncPage({}, { changes }))),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
});

test('renaming a category keeps a budget that was set while its editor was open', async () => {
  const [category] = SAMPLE_ACCOUNT.categories;
  await app.openLink(`categories/${category.id}`);
  await app.receiveRecords({
    categories: [{ ...category, monthly_budget: 9900 }],
  });

  fireEvent.changeText(screen.getByDisplayValue(category.name), 'Eating out');
  await pressControl('Save category');

  expect(
    categorySelectors.selectById(app.store.getState(), category.id),
  ).toMatchObject({ name: 'Eating out', monthly_budget: 9900 });
});

test('an editor whose record is deleted says so and saves a copy', async () => {
  const [expense] = SAMPLE_ACCOUNT.expenses;
  await app.openLink(`expenses/${expense.id}`);
  fireEvent.changeText(screen.getByDisplayValue(expense.note), 'Brunch');

  await receiveDeletion('expenses', expense.id);
  expect(
    screen.getByText('This was deleted while you were editing'),
  ).toBeOnTheScreen();
  await pressControl('Save expense as a copy');

  const copy = expenseSelectors
    .selectAll(app.store.getState())
    .find(({ note }) => note === 'Brunch');
  expect(copy?.amount).toBe(expense.amount);
  expect(copy?.id).not.toBe(expense.id);
});

describe('moving an expense that Jonas paid to another space of his', () => {
  const targetSpace = { ...sharedSpace, id: createId(), name: 'Lisbon' };
  const targetMembers = [maya, jonas].map(member => ({
    ...member,
    id: createId(),
    space_id: targetSpace.id,
  }));
  const expense = buildExpense(
    buildExpenseCreate(6000, {
      space_id: sharedSpace.id,
      ...buildEqualSplit(6000, jonas.id, [maya.id]),
    }),
    TEST_NOW,
  );
  const getExpense = () =>
    expenseSelectors.selectById(app.store.getState(), expense.id);

  beforeEach(async () => {
    await app.receiveRecords({
      spaces: [targetSpace],
      space_members: targetMembers,
      expenses: [expense],
    });
    await app.openLink(`expenses/${expense.id}`);
    await pressControl(/^Space/);
    await pressControl('Lisbon', 'radio');
    await pressControl('Save expense');
  });

  test('asks first', () => {
    expect(screen.getByText('Move it to Lisbon?')).toBeOnTheScreen();
    expect(getExpense()).toEqual(expense);
  });

  test('keeps the id, the payer and the split', async () => {
    await pressControl('Move expense');

    expect(getExpense()).toMatchObject({
      space_id: targetSpace.id,
      payments: [{ member_id: targetMembers[1]!.id, amount: 6000 }],
      shares: [{ member_id: targetMembers[0]!.id, amount: 6000 }],
    });
  });
});

test('a corrected repayment keeps its id', async () => {
  const id = createId();
  const settlement = {
    id,
    version: id,
    space_id: sharedSpace.id,
    from_member_id: jonas.id,
    to_member_id: maya.id,
    amount: 2000,
    date: '2027-01-08',
    created_at: sharedSpace.created_at,
  };
  await app.receiveRecords({ settlements: [settlement] });
  await app.openLink(`spaces/${sharedSpace.id}/settlements/${id}`);

  fireEvent.changeText(screen.getByDisplayValue('20'), '15');
  await pressControl('Save repayment');

  expect(settlementSelectors.selectAll(app.store.getState())).toMatchObject([
    { id, amount: 1500 },
  ]);
});

test('an alert that is cancelled offline is not reported as cancelled', async () => {
  const alert = {
    ...SAMPLE_ACCOUNT.team_alerts[0],
    is_draft: false,
    send_at: '2027-01-12T17:00:00Z',
  };
  await app.receiveRecords({ team_alerts: [alert] });
  await app.openLink(`team-alerts/${alert.id}`);

  await pressControl('Cancel alert');

  expect(screen.queryAllByText('Cancels when you’re online')).not.toHaveLength(
    0,
  );
  expect(screen.queryByText(/Cancelled/)).toBeNull();
});

test('a task editor whose task is deleted keeps its title and offers a copy', async () => {
  const [task] = SAMPLE_ACCOUNT.tasks;
  await app.openLink(`tasks/${task.id}`);

  await receiveDeletion('tasks', task.id);

  expect(screen.getByText('Edit task')).toBeOnTheScreen();
  expect(screen.getByText('Save task as a copy')).toBeOnTheScreen();
});

test('a bill that is paid while its editor is open stays paid', async () => {
  const [bill] = SAMPLE_ACCOUNT.bills;
  await app.openLink(`bills/${bill.id}`);
  await app.receiveRecords({
    bills: [{ ...bill, paid_through: '2027-01-01' }],
  });

  fireEvent.changeText(screen.getByDisplayValue(bill.name), 'Flat rent');
  await pressControl('Save bill');

  expect(
    listQueuedWrites(app.store).map(({ request }) => request.body),
  ).toEqual([{ name: 'Flat rent' }]);
});

test('removing a team member keeps one who was added while the editor was open', async () => {
  const [team] = SAMPLE_ACCOUNT.teams;
  const [member] = SAMPLE_ACCOUNT.contacts;
  const addedId = createId();
  await app.openLink(`teams/${team.id}`);
  await pressControl('Edit team');
  await app.receiveRecords({
    teams: [{ ...team, member_ids: [member.id, addedId] }],
  });

  await pressControl(`Remove ${member.name}`);
  await pressControl('Save team');

  expect(listQueuedWrites(app.store)).toMatchObject([
    {
      request: { body: { member_ids: { add: [], remove: [member.id] } } },
      changes: [{ fields: { member_ids: [addedId] } }],
    },
  ]);
});
