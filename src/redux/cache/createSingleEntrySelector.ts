import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * Like `createSelector`, but caches only the last result. Use it if all callers pass the same arguments: the default cache
 * keeps a result for each value of `now`, and its weak maps keep outdated results alive until a full garbage collection.
 */
export const createSingleEntrySelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
