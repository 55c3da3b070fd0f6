import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

/** Keeps only the last result. The default memoizer would keep one for every `elapsedMs` value. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
