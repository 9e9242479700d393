import { dayOf } from '../clock';
import { damaged } from './problems';
import { countRows, packRows, unpackRows } from './rows';

// How shots and finished sessions become rows. Ids are stored less their row number, which makes
// the column constant, and so free, until a record is deleted.

const OUTCOMES = ['goal', 'saved', 'miss'];

const shotToRow = (shot, index) => [
  Number(shot.id) - index,
  Number(shot.sessionId),
  shot.takenAt / 1000,
  shot.utcOffset,
  (shot.zone ?? 0) +
    10 * OUTCOMES.indexOf(shot.outcome) +
    (shot.timedOut ? 30 : 0) +
    (shot.pressure ? 60 : 0) +
    (shot.drill ? 120 : 0),
  shot.responseMs === null ? 0 : shot.responseMs + 1,
];

const KINDS = Array.from({ length: 240 }, (_, kind) => ({
  zone: kind % 10 || null,
  outcome: OUTCOMES[Math.floor((kind % 30) / 10)],
  timedOut: kind % 60 >= 30,
  pressure: kind % 120 >= 60,
  drill: kind >= 120,
}));

function shotFromRow(row, index) {
  const { zone, outcome, timedOut, pressure, drill } = KINDS[row[4]] ?? damaged();
  return {
    id: `${row[0] + index}`,
    sessionId: `${row[1]}`,
    takenAt: row[2] * 1000,
    utcOffset: row[3],
    zone,
    outcome,
    timedOut,
    pressure,
    drill,
    responseMs: row[5] === 0 ? null : row[5] - 1,
  };
}

export const shotCodec = {
  pack: (shots) => packRows(shots, shotToRow),
  count: countRows,
  unpack: (text, limit) => unpackRows(text, shotFromRow, limit),
};

/**
 * A page's `shots` with only what is counted: zone, outcome, timedOut, pressure and drill. And the
 * `days` they were taken on. Start-up reads every shot this way, so no record is made for one.
 */
export function skimShots(page) {
  const days = Array(page.count);
  const skim = (row, index) => {
    days[index] = dayOf(row[2] * 1000, row[3]);
    return KINDS[row[4]] ?? damaged();
  };
  return { shots: page.count === 0 ? [] : unpackRows(page.text, skim), days };
}

const rowsIn = (text) => text.slice(text.indexOf('\t') + 1);

function readDrillIds(text) {
  try {
    return [null, ...JSON.parse(text.slice(0, text.indexOf('\t')))];
  } catch (error) {
    damaged(error);
  }
}

/** The drills that a page's sessions were for, read without unpacking them. */
export const drillIdsIn = ({ text, count }) => (count > 0 ? readDrillIds(text).slice(1) : []);

// A page of sessions names each of its drills once, as JSON, before a tab and the rows.
export const sessionCodec = {
  pack(sessions) {
    const drillIds = [...new Set([null, ...sessions.map(({ drillId }) => drillId)])];
    const rows = packRows(sessions, (session, index) => [
      Number(session.id) - index,
      session.startedAt / 1000,
      session.utcOffset,
      (session.endedAt - session.startedAt) / 1000,
      drillIds.indexOf(session.drillId) * 2 + (session.pressure ? 1 : 0),
    ]);
    return `${JSON.stringify(drillIds.slice(1))}\t${rows}`;
  },

  count: (text) => countRows(rowsIn(text)),

  unpack(text, limit) {
    const drillIds = readDrillIds(text);
    const fromRow = (row, index) => {
      const drillId = drillIds[Math.floor(row[4] / 2)];
      if (drillId === undefined) damaged();
      return {
        id: `${row[0] + index}`,
        startedAt: row[1] * 1000,
        utcOffset: row[2],
        endedAt: (row[1] + row[3]) * 1000,
        drillId,
        pressure: row[4] % 2 === 1,
        status: 'finished',
      };
    };
    return unpackRows(rowsIn(text), fromRow, limit);
  },
};
