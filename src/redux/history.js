import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  combineDigests,
  createHistory,
  digestShots,
  subtractTally,
  sumTallies,
  tallyShots,
} from '../coach';
import { shotLog } from '../storage';

const digestOfPage = weakMapMemoize((page) => digestShots(shotLog.unpackPage(page)));
const digestOfSealed = weakMapMemoize((sealed) =>
  combineDigests(sealed.map((page) => digestOfPage(page))),
);

/** Turns the stored log of shots into the history that the coach reads. */
export const historyOf = weakMapMemoize((log) => {
  const older = digestOfSealed(log.sealed);
  const newest = digestShots(log.newest);
  const count = shotLog.count(log);

  function tallyBefore(position) {
    if (position >= count) return sumTallies([older.total, newest.total]);
    const { index, start } = shotLog.spanAt(log, position);
    return sumTallies([older.before[index], tallyShots(shotLog.slice(log, start, position))]);
  }

  return createHistory(older, newest, {
    count,
    slice: (from, to) => shotLog.slice(log, from, to),
    tally: (from, to) => subtractTally(tallyBefore(to), tallyBefore(from)),
    positionAfter: (shotId) => shotLog.seek(log, 'id', Number(shotId) + 1),
  });
});
