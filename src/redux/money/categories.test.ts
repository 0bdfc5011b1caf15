import { buildCategory, buildSpace } from '@/testing/money';
import { createTestStore, listQueuedWrites } from '@/testing/store';
import { updateCategory } from './categories';

test('each queued budget names its currency', () => {
  const space = buildSpace({ currency: 'JPY' });
  const category = buildCategory({ space_id: space.id });
  const store = createTestStore({ spaces: [space], categories: [category] });

  store.dispatch(updateCategory(category.id, { monthly_budget: 100 }));
  store.dispatch(updateCategory(category.id, { monthly_budget: 200 }));

  expect(listQueuedWrites(store).map(({ request }) => request.body)).toEqual([
    { monthly_budget: 100, budget_currency: 'JPY' },
    { monthly_budget: 200, budget_currency: 'JPY' },
  ]);
});
