import { buildExpenseCreate } from '@/testing/money';
import {
  createTestStore,
  rejectFirstMutation,
  TEST_NOW,
  listQueuedWrites,
} from '@/testing/store';
import {
  buildExpense,
  deleteExpense,
  expenseSelectors,
  saveExpense,
  selectEditorFields,
  selectOrphanedDraft,
} from './expenses';
import type { AppStore } from '@/app/store';

const body = buildExpenseCreate(1000);
const expense = buildExpense(body, TEST_NOW);
const editedBody = buildExpenseCreate(1200, { id: body.id });
const MISSING_SPACE_ERROR = { errorCode: 'not_found', errorField: 'space_id' };

const listRequests = (store: AppStore) =>
  listQueuedWrites(store).map(write => write.request);

test('saving without a change sends nothing', () => {
  const store = createTestStore({ expenses: [expense] });

  store.dispatch(saveExpense(body, expense));

  expect(listRequests(store)).toEqual([]);
});

test('a note edit does not send the cost', () => {
  const store = createTestStore({ expenses: [expense] });

  store.dispatch(saveExpense({ ...body, note: 'Brunch' }, expense));

  expect(listRequests(store)[0]?.body).toEqual({ note: 'Brunch' });
});

test('the same participants in another order are not a change', () => {
  const store = createTestStore({ expenses: [expense] });

  store.dispatch(
    saveExpense({ ...body, shares: [...body.shares].reverse() }, expense),
  );

  expect(listRequests(store)).toEqual([]);
});

test('an amount edit is based on the version that the editor opened', () => {
  const store = createTestStore({
    expenses: [{ ...expense, version: 'newer' }],
  });

  store.dispatch(saveExpense(editedBody, expense));

  expect(listRequests(store)).toMatchObject([
    { body: { cost: { amount: 1200, base_version: expense.version } } },
  ]);
});

test('saving after a conflict replaces the rejected write', () => {
  const store = createTestStore({
    expenses: [{ ...expense, version: 'newer' }],
  });
  store.dispatch(saveExpense(editedBody, expense));
  rejectFirstMutation(store);

  store.dispatch(saveExpense(editedBody, expense));

  expect(listRequests(store)).toMatchObject([
    { body: { cost: { amount: 1200, base_version: 'newer' } } },
  ]);
});

test('saving after a rejected create sends a corrected create', () => {
  const store = createTestStore();
  store.dispatch(saveExpense(body, undefined));
  rejectFirstMutation(store);

  store.dispatch(saveExpense(editedBody, expense));

  expect(listRequests(store)).toMatchObject([
    { method: 'post', body: editedBody },
  ]);
});

test('a move is one versioned update of the same record', () => {
  const store = createTestStore({ expenses: [expense] });

  store.dispatch(saveExpense({ ...body, space_id: 'other' }, expense));

  expect(listRequests(store)).toMatchObject([
    {
      method: 'patch',
      url: `/expenses/${expense.id}`,
      body: { cost: { space_id: 'other', base_version: expense.version } },
    },
  ]);
});

test('a correction that conflicts with a move is shown in the space of its split', () => {
  const store = createTestStore({
    expenses: [{ ...expense, space_id: 'other', version: 'newer' }],
  });

  store.dispatch(saveExpense(editedBody, expense));

  expect(
    expenseSelectors.selectById(store.getState(), expense.id)?.space_id,
  ).toBe(expense.space_id);
});

test('a deletion names the synced version and that of the queued edit', () => {
  const store = createTestStore({ expenses: [expense] });
  store.dispatch(saveExpense(editedBody, expense));
  const edited = expenseSelectors.selectById(store.getState(), expense.id)!;

  store.dispatch(deleteExpense(edited));

  expect(listRequests(store).at(-1)?.body).toEqual({
    known_versions: [expense.version, edited.version],
  });
});

test('an expense stays in its space after a move to a lost one', () => {
  const store = createTestStore({ expenses: [expense] });
  store.dispatch(saveExpense({ ...body, space_id: 'other' }, expense));

  rejectFirstMutation(store, MISSING_SPACE_ERROR);

  expect(expenseSelectors.selectAll(store.getState())).toEqual([expense]);
});

test('a new expense in a lost space becomes a draft without its split', () => {
  const store = createTestStore();
  store.dispatch(saveExpense(body, undefined));

  rejectFirstMutation(store, MISSING_SPACE_ERROR);

  const draft = selectOrphanedDraft(store.getState(), body.id);
  expect([draft?.amount, draft?.shares]).toEqual([1000, undefined]);
});

test('the editor does not offer a rate to the previous base currency', () => {
  const store = createTestStore();
  store.dispatch(saveExpense(body, undefined));

  rejectFirstMutation(store, { errorCode: 'rate_required' });

  expect(selectEditorFields(store.getState(), expense).rate).toBeUndefined();
});
