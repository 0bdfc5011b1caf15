import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import { sortByName } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import type { AppThunk } from '@/app/store';
import type { Schemas } from '@/services/api/types';
import { getSpaceIdArgument, spaceSelectors } from './spaces';

export const categorySelectors = createEntitySelectors('categories');

/** Returns the space's categories by name. */
export const selectSpaceCategories = createMultiEntrySelector(
  [categorySelectors.selectAll, getSpaceIdArgument],
  (categories, spaceId) =>
    sortByName(categories.filter(category => category.space_id === spaceId)),
);

const categoryWrites = createEntityWrites({
  selectors: categorySelectors,
  path: '/categories',
  buildRecord: ({ budget_currency, ...fields }) => ({
    monthly_budget: null,
    ...fields,
  }),
  getLabel: category => category.name,
});

export const { createRecord: createCategory, deleteRecord: deleteCategory } =
  categoryWrites;

/** A budget names its currency, because another device can change the base currency while it is queued. */
export function updateCategory(
  id: string,
  changes: Schemas['CategoryUpdate'],
): AppThunk {
  return (dispatch, getState) => {
    const category = categorySelectors.selectById(getState(), id);
    const space = spaceSelectors.selectById(getState(), category?.space_id);
    dispatch(
      categoryWrites.updateRecord(id, changes, {
        budget_currency: space?.currency,
      }),
    );
  };
}
