import { weakMapMemoize } from 'reselect';

import {
  combineDigests,
  createHistory,
  digestShots,
  prepareTimeline,
  subtractTally,
  sumTallies,
  tallyShots,
} from '../coach';
import { shotLog, skimShots } from '../storage';

// Pages combine into books, and books into the whole. A changed page then costs one book and the
// few books there are, not every page.
const PAGES_A_BOOK = 20;
// A span up to this long is quicker to count than to work out from running totals.
const SHORT_SPAN = 250;

const digestOfPage = weakMapMemoize((page) => {
  const { shots, days } = skimShots(page);
  return digestShots(shots, days);
});
const digestOfBook = weakMapMemoize((...pages) =>
  combineDigests(pages.map((page) => digestOfPage(page))),
);
const digestOfNewest = weakMapMemoize(digestShots);

const digestOfSealed = weakMapMemoize((sealed) => {
  const books = [];
  // The last book may be empty: it is the one that the newest shots will join.
  for (let first = 0; first <= sealed.length; first += PAGES_A_BOOK) {
    books.push(digestOfBook(...sealed.slice(first, first + PAGES_A_BOOK)));
  }
  const digest = combineDigests(books);
  prepareTimeline(digest);
  const tallyBeforePage = (index) => {
    const book = Math.floor(index / PAGES_A_BOOK);
    return sumTallies([digest.before[book], books[book].before[index % PAGES_A_BOOK]]);
  };
  return { ...digest, tallyBeforePage };
});

/** Turns the stored log of shots into the history that the coach reads. */
export const historyOf = weakMapMemoize((log) => {
  const sealed = digestOfSealed(log.sealed);
  const digest = combineDigests([sealed, digestOfNewest(log.newest)]);
  const count = shotLog.count(log);
  const slice = (from, to) => shotLog.slice(log, from, to);

  function tallyBefore(position) {
    if (position >= count) return digest.total;
    const { index, start } = shotLog.spanAt(log, position);
    return sumTallies([sealed.tallyBeforePage(index), tallyShots(slice(start, position))]);
  }

  return createHistory(digest, {
    count,
    slice,
    tally: (from, to) =>
      to - from <= SHORT_SPAN
        ? tallyShots(slice(from, to))
        : subtractTally(tallyBefore(to), tallyBefore(from)),
    positionAfter: (shotId) => shotLog.seek(log, 'id', Number(shotId) + 1),
  });
});
