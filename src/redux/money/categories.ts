import { createSelector } from '@reduxjs/toolkit';
import { compareText } from '@/text/search';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import { getSpaceIdArgument } from './spaces';

export const categorySelectors = createEntitySelectors('categories');

/** Returns the space's categories by name. */
export const selectSpaceCategories = createSelector(
  [categorySelectors.selectAll, getSpaceIdArgument],
  (categories, spaceId) =>
    categories
      .filter(category => category.space_id === spaceId)
      .sort((first, second) => compareText(first.name, second.name)),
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
