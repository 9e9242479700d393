import { createSelector } from '@reduxjs/toolkit';

import { bestDrillResults } from '../coach';
import { selectHistory } from './selectors';

export const selectBestDrillResults = createSelector([selectHistory], bestDrillResults);
