import { createSelector } from '@reduxjs/toolkit';

import { bestDrillResults } from '../coach';
import { selectHistory } from './selectors';

export const selectBestDrillResults = createSelector([selectHistory], bestDrillResults);

/** One drill's best, or undefined. It reads no shot of any other drill. */
export const selectBestDrillResult = createSelector(
  [selectHistory, (_state, drillId) => drillId],
  (history, drillId) =>
    bestDrillResults(history.filter(({ session }) => session.drillId === drillId)).get(drillId),
);
