import { createSelector } from '@/redux/cache/createSelector';
import { sortByName } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import { getSpaceIdArgument } from './spaces';

export const categorySelectors = createEntitySelectors('categories');

/** Returns the space's categories by name. */
export const selectSpaceCategories = createSelector(
  [categorySelectors.selectAll, getSpaceIdArgument],
  (categories, spaceId) =>
    sortByName(categories.filter(category => category.space_id === spaceId)),
);

export const {
  createRecord: createCategory,
  updateRecord: updateCategory,
  deleteRecord: deleteCategory,
} = createEntityWrites({
  selectors: categorySelectors,
  path: '/categories',
  buildRecord: body => ({ monthly_budget: null, ...body }),
  getLabel: category => category.name,
});
