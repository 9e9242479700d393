import { least, sum } from 'd3-array';

import { padRoot } from '../format';
import { contentsOf } from '../pages';
import { READ_FAILED, searchKeys } from '../reading';
import { readSigned, readSignedLine } from '../signedText';
import { amend, readRecords, readSessions, readShots } from './format1Records';

// Format 1 kept shots and sessions in two logs of pages, with the newest of each in the root.

// Sessions come first, so that their own fields win over those that their shots imply.
const LOGS = { sessions: readSessions, shots: readShots };
const PAGE_SIZE = 250;
// The index's letter for a page that the player had carried on without.
const GIVEN_UP = 'x';

const keysOf = (log, number) => ['a', 'b'].map((slot) => `penalties:${log}:${number}:${slot}`);
const pageKeys = (number) => Object.keys(LOGS).flatMap((log) => keysOf(log, number));

function readPage(key, value) {
  const [, log, number] = key.split(':');
  const sessions = log in LOGS && readSigned(`${log}:${number}`, value, LOGS[log]);
  return sessions ? { sessions, amend } : null;
}

function readRoot(value) {
  const [sessions, shots] = Object.entries(LOGS).map(([log, readLog]) =>
    readSignedLine(log, value, (text) => {
      const space = text.indexOf(' ');
      return { lastId: Number(text.slice(0, space)) - 1, list: readLog(text.slice(space + 1)) };
    }),
  );
  const { records, openSession } = readSignedLine('records', value, readRecords) ?? {};
  const lastIds = sessions && shots && { session: sessions.lastId, shot: shots.lastId };
  return {
    root: {
      openSession,
      records: records && { ...records, ...(lastIds && { lastIds }) },
      sessions: sessions?.list,
    },
    newestShots: { sessions: shots?.list },
    isWhole: Boolean(records && lastIds),
    isFound: Boolean(records || sessions || shots),
  };
}

// With both slots left by a crash and no index, the shorter is the later: a sealed page never grew.
function choosePage(pairs, slot) {
  const isListed = slot && slot !== GIVEN_UP;
  const candidates = pairs.filter(({ key }) => !isListed || key.endsWith(slot));
  if (candidates.some(({ value }) => value === READ_FAILED)) return null;
  const pages = candidates.map(({ key, value }) => readPage(key, value)).filter(Boolean);
  return least(pages, ({ sessions }) => sum(sessions, ({ shots }) => shots.length || 1)) ?? null;
}

/** A lost page's shots lay between those of the pages on either side. */
function estimateContents(pages, number) {
  const [, , firstDay] = contentsOf(pages.slice(0, number).findLast(Boolean)?.sessions ?? []);
  const [, lastDay] = contentsOf(pages.slice(number + 1).find(Boolean)?.sessions ?? []);
  return [PAGE_SIZE, firstDay ?? null, lastDay ?? null];
}

async function readLog(read, log, slots, newest) {
  const { found, isCutShort } = await searchKeys(read, (at) => keysOf(log, at), slots?.length);
  const pages = Array.from({ length: (slots ?? found).length }, (_, number) =>
    choosePage(found[number] ?? [], slots?.[number]),
  );
  const unread = [...pages.keys()]
    .filter((number) => !pages[number])
    .map((number) => ({
      keys: keysOf(log, number),
      contents: log === 'shots' ? estimateContents([...pages, newest], number) : [0],
      isUpperLimit: log === 'shots',
      wasLeftOut: slots?.[number] === GIVEN_UP,
    }));
  const keyCount = Math.max(found.length, pages.length);
  return { pages: pages.filter(Boolean), unread, keyCount, isCutShort: isCutShort && !slots };
}

export default {
  pageKeys,
  // A damaged root was copied aside.
  allKeys: (number) => [...pageKeys(number), `penalties:aside:${number}`],

  readValue(key, value) {
    const { root, newestShots, isWhole } = readRoot(value);
    if (!isWhole) return readPage(key, value);
    return { ...root, sessions: [...root.sessions, ...newestShots.sessions], amend };
  },

  /** Its reserve was padding in the root. Null if there is none to give up. */
  withoutReserve(root) {
    const unpadded = root.endsWith(' .') && padRoot([root.slice(0, -1).trimEnd()]);
    return unpadded && unpadded.length < root.length ? unpadded : null;
  },

  async readAll(read, value) {
    const { root, newestShots, isWhole, isFound } = readRoot(value);
    const index = readSignedLine('index', value, JSON.parse);
    const [sessions, shots] = await Promise.all(
      Object.keys(LOGS).map((log) => readLog(read, log, index?.slots?.[log], newestShots)),
    );
    const keyCount = Math.max(sessions.keyCount, shots.keyCount);
    if (!isFound && keyCount === 0) return null;
    return {
      root,
      isRootWhole: isWhole,
      // The root held the shots that had not yet filled a page, those of finished sessions too.
      lostFromRoot: newestShots.sessions
        ? { contents: [0] }
        : { contents: estimateContents(shots.pages, shots.pages.length), isUpperLimit: true },
      fragments: [...sessions.pages, ...shots.pages, newestShots],
      unread: [...sessions.unread, ...shots.unread],
      isCutShort: sessions.isCutShort || shots.isCutShort,
      keyCount,
    };
  },
};
