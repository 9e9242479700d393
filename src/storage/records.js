import { StorageProblem } from './problems';
import { packRows, unpackRows } from './rows';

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

function shotFromRow(row, index) {
  if (row[4] < 0 || row[4] >= 240) throw new StorageProblem('damaged');
  // A row holds floats, and this runs for every shot at start-up: `| 0` keeps it in integers.
  const kind = row[4] | 0;
  return {
    id: `${(row[0] + index) | 0}`,
    sessionId: `${row[1] | 0}`,
    takenAt: row[2] * 1000,
    utcOffset: row[3] | 0,
    zone: kind % 10 || null,
    outcome: OUTCOMES[((kind % 30) / 10) | 0],
    timedOut: kind % 60 >= 30,
    pressure: kind % 120 >= 60,
    drill: kind >= 120,
    responseMs: row[5] === 0 ? null : row[5] - 1,
  };
}

export const shotCodec = {
  pack: (shots) => packRows(shots, shotToRow),
  unpack: (text, limit) => unpackRows(text, shotFromRow, limit),
};

function readDrillIds(json) {
  try {
    return [null, ...JSON.parse(json)];
  } catch (error) {
    throw new StorageProblem('damaged', error);
  }
}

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

  unpack(text, limit) {
    const tab = text.indexOf('\t');
    const drillIds = readDrillIds(text.slice(0, tab));
    const fromRow = (row, index) => {
      const drillId = drillIds[Math.floor(row[4] / 2)];
      if (drillId === undefined) throw new StorageProblem('damaged');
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
    return unpackRows(text.slice(tab + 1), fromRow, limit);
  },
};
