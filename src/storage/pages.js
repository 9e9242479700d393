import { extent, sum } from 'd3-array';

import { dayOf } from '../clock';
import { SLOTS } from './format';
import { decodeSessionLine } from './sessionLines';

// A page is { slot, revision, lines, contents }. One with no `lines` could not be read, and is
// never written. A session stays on the page where it was put, so a change rewrites one page.

// About 25 sessions of 20 shots.
const PAGE_LENGTH = 5000;

/** [shots, firstDay, lastDay]: what the player is told if the page is ever lost. */
export function contentsOf(sessions) {
  const shots = sessions.flatMap((session) => session.shots);
  const days = extent(shots, ({ takenAt, utcOffset }) => dayOf(takenAt, utcOffset));
  return shots.length > 0 ? [shots.length, ...days] : [0];
}

/** The pages that hold exactly `lines`. Those that need no writing are the same objects. */
export function planPages(pages, lines) {
  const unplaced = new Set(lines);
  const changed = new Map();
  pages.forEach((page, number) => {
    const kept = page.lines?.filter((line) => unplaced.delete(line));
    if (kept?.length < page.lines?.length) changed.set(number, kept);
  });

  const emptied = [...changed.keys()];
  const linesOn = (number) => changed.get(number) ?? pages[number]?.lines;
  let lastNumber = pages.length - 1;
  for (const line of unplaced) {
    const hasRoom = (number) =>
      linesOn(number) && sum(linesOn(number), ({ length }) => length) + line.length <= PAGE_LENGTH;
    const number = [...emptied, lastNumber].find(hasRoom) ?? (lastNumber += 1);
    changed.set(number, [...(linesOn(number) ?? []), line]);
  }

  const planned = [...pages];
  changed.forEach((pageLines, number) => {
    planned[number] = {
      slot: SLOTS.find((slot) => slot !== pages[number]?.slot),
      revision: (pages[number]?.revision ?? 0) + 1,
      lines: pageLines,
      contents: contentsOf(pageLines.map(decodeSessionLine)),
    };
  });
  return changed.size > 0 ? planned : pages;
}
