import { createId } from '@/domain/ids';
import { sumExpenses } from '@/domain/money/totals';
import { sessionSlice } from '@/redux/account/session';
import { buildExpense } from '@/redux/money/expenses';
import {
  buildCategory,
  buildExpenseCreate,
  buildMember,
  buildSpace,
  SPACE_ID,
} from '@/testing/money';
import { createTestStore, TEST_NOW } from '@/testing/store';
import { selectSpending, type SpendingQuery } from './spending';

const PERSONAL_ID = createId();
const NO_FILTER = { category_names: [], note_texts: [] };
const ownDining = buildCategory({ space_id: PERSONAL_ID });
const sharedDining = buildCategory();
const store = createTestStore({
  spaces: [buildSpace({ id: PERSONAL_ID, kind: 'personal' }), buildSpace()],
  space_members: [buildMember({ id: 'a', user_id: 'maya' })],
  categories: [ownDining, sharedDining],
  expenses: [
    buildExpenseCreate(400, {
      space_id: PERSONAL_ID,
      category_id: ownDining.id,
      note: 'Two coffees',
    }),
    buildExpenseCreate(60000, { space_id: PERSONAL_ID, note: 'Rent' }),
    buildExpenseCreate(2000, {
      space_id: PERSONAL_ID,
      note: 'Gift for parents',
    }),
    buildExpenseCreate(10000, { category_id: sharedDining.id }),
  ].map(body => buildExpense(body, TEST_NOW)),
});
store.dispatch(sessionSlice.actions.userChanged('maya'));

function getTotal(fields: Partial<SpendingQuery>): number {
  const query: SpendingQuery = {
    kind: 'spending',
    period: { first_day: '2027-01-01', last_day: '2027-01-31' },
    space_ids: [PERSONAL_ID],
    included: NO_FILTER,
    excluded: NO_FILTER,
    ...fields,
  };
  return sumExpenses(selectSpending(store.getState(), query).expenses);
}

test('a note text also matches its plural', () => {
  expect(getTotal({ included: { ...NO_FILTER, note_texts: ['coffee'] } })).toBe(
    400,
  );
});

test('an excluded text removes only notes with that whole word', () => {
  expect(getTotal({ excluded: { ...NO_FILTER, note_texts: ['rent'] } })).toBe(
    2400,
  );
});

test('several spaces add the own share of a category', () => {
  expect(
    getTotal({
      space_ids: [PERSONAL_ID, SPACE_ID],
      included: { ...NO_FILTER, category_names: ['Dining'] },
    }),
  ).toBe(5400);
});
