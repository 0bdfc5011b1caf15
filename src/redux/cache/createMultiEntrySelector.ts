import {
  createSelectorCreator,
  lruMemoize,
  weakMapMemoize,
} from '@reduxjs/toolkit';

/**
 * Like Redux Toolkit's `createSelector`, it caches a result for each combination of inputs, but not for each state.
 * Use it for a selector with arguments that runs after every action, where the default allocates a map per argument.
 */
export const createMultiEntrySelector = createSelectorCreator({
  memoize: weakMapMemoize,
  argsMemoize: lruMemoize,
});
