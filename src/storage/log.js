import { lruMemoize, weakMapMemoize } from 'reselect';
import { bisector } from 'd3-array';

import { sessionCodec, shotCodec } from './records';

// A log is an immutable list of records in the order they were made:
//   { sealed: [page], newest: [record], nextId }
// Sealed pages stay packed in memory, as they are stored. A change replaces only the pages that it
// touches, so whatever was worked out from the others still holds.

export const PAGE_SIZE = 250;

/** Holds the place of a page that could not be read. */
export const LOST_PAGE = Object.freeze({ text: null, count: 0 });

const byEnd = bisector((span) => span.end);

// Where each sealed page that has any records starts and ends.
const spansOf = weakMapMemoize((sealed) => {
  let end = 0;
  return sealed
    .map((page, index) => ({ page, index, start: end, end: (end += page.count) }))
    .filter(({ page }) => page.count > 0);
});

/** The page that holds a position. The newest records count as the page after the sealed ones. */
function spanAt(log, position) {
  const spans = spansOf(log.sealed);
  const start = spans[spans.length - 1]?.end ?? 0;
  const newest = { page: null, index: log.sealed.length, start, end: start + log.newest.length };
  return spans[byEnd.right(spans, position)] ?? newest;
}

function createLog(codec) {
  const pageFromText = (text) => ({ text, count: codec.count(text) });
  const firstIn = weakMapMemoize((page) => codec.unpack(page.text, 1)[0]);
  const pageOf = (records) => pageFromText(codec.pack(records));
  const unpackPage = (page) => (page.count === 0 ? [] : codec.unpack(page.text));
  const unpackRecent = lruMemoize(unpackPage, { maxSize: 8 });
  const recordsIn = (log, { page }) => (page ? unpackRecent(page) : log.newest);
  const count = (log) => spanAt(log, Infinity).end;

  function slice(log, from, to) {
    const records = [];
    for (let position = from, end = Math.min(to, count(log)); position < end;) {
      const span = spanAt(log, position);
      records.push(...recordsIn(log, span).slice(position - span.start, end - span.start));
      position = span.end;
    }
    return records;
  }

  /** The position of the first record whose `field`, an id that never falls, is `id` or more. */
  function seek(log, field, id) {
    const spans = spansOf(log.sealed);
    const valueOf = (record) => Number(record[field]);
    const inNewest = log.newest.length > 0 && valueOf(log.newest[0]) < id;
    const span = inNewest
      ? spanAt(log, Infinity)
      : spans[bisector(({ page }) => valueOf(firstIn(page))).left(spans, id) - 1];
    return span ? span.start + bisector(valueOf).left(recordsIn(log, span), id) : 0;
  }

  /** Takes out the records at positions `from` to `to`, and puts `added` in their place. */
  function splice(log, from, to, added = []) {
    const next = { ...log };
    let position = from;
    do {
      const span = spanAt(log, position);
      const whole = position === span.start && to >= span.end;
      const old = whole ? [] : recordsIn(log, span);
      const records = [
        ...old.slice(0, position - span.start),
        ...(position === from ? added : []),
        ...old.slice(to - span.start),
      ];
      if (!span.page) return { ...next, newest: records };
      if (next.sealed === log.sealed) next.sealed = [...log.sealed];
      next.sealed[span.index] = pageOf(records);
      position = span.end;
    } while (position < to);
    return next;
  }

  return {
    empty: { sealed: [], newest: [], nextId: 1 },
    codec,
    pageFromText,
    unpackPage,
    spanAt,
    count,
    slice,
    seek,
    splice,

    append(log, record) {
      const nextId = Math.max(log.nextId, Number(record.id) + 1);
      return log.newest.length < PAGE_SIZE
        ? { sealed: log.sealed, newest: [...log.newest, record], nextId }
        : { sealed: [...log.sealed, pageOf(log.newest)], newest: [record], nextId };
    },

    /** { position, record } for an id, or null. */
    find(log, id) {
      const position = seek(log, 'id', Number(id));
      const [record] = slice(log, position, position + 1);
      return record?.id === id ? { position, record } : null;
    },
  };
}

export const shotLog = createLog(shotCodec);
export const sessionLog = createLog(sessionCodec);

export const LOGS = { shots: shotLog, sessions: sessionLog };
export const LOG_NAMES = Object.keys(LOGS);

/** Where a session's shots lie. They are neighbours, since one session is open at a time. */
export function shotSpanOf(shots, sessionId) {
  const [from, to] = [0, 1].map((step) =>
    shotLog.seek(shots, 'sessionId', Number(sessionId) + step),
  );
  return { from, to };
}
