import { OUTCOMES, createSession, plainShot } from '../records';

// A session as lines of JSON. What every session and shot has is packed; any field that the packing
// would not give back is written out by name. So no field can be dropped, whatever is added later.

// Keeps a line to a few kilobytes. Each line of a longer session repeats the session's own fields.
const SHOTS_A_LINE = 150;

const FIRST_KICK_CODE = 48;
const KICKS = OUTCOMES.flatMap((outcome) =>
  [false, true].flatMap((timedOut) =>
    [null, 1, 2, 3, 4, 5, 6, 7, 8, 9].map((zone) => ({ zone, outcome, timedOut })),
  ),
);

const packKick = ({ zone, outcome, timedOut }) =>
  String.fromCharCode(FIRST_KICK_CODE + OUTCOMES.indexOf(outcome) * 20 + timedOut * 10 + zone);

const pack = ({ id, startedAt, utcOffset, endedAt }, shots) => [
  Number(id),
  startedAt / 1000,
  utcOffset,
  endedAt === null ? null : (endedAt - startedAt) / 1000,
  shots[0]?.id ?? 0,
  shots.map(packKick).join(''),
  shots.map(({ takenAt }, index) => (takenAt - (shots[index - 1]?.takenAt ?? startedAt)) / 1000),
];

function unpack([id, startSecond, utcOffset, secondsLong, firstShotId, kicks, secondsApart]) {
  const session = createSession(String(id), startSecond * 1000, utcOffset);
  if (secondsLong !== null) session.endedAt = (startSecond + secondsLong) * 1000;
  const { length } = kicks;
  const shots = (session.shots = Array(length));
  for (let index = 0, second = startSecond; index < length; index += 1) {
    const kick = KICKS[kicks.charCodeAt(index) - FIRST_KICK_CODE];
    second += secondsApart[index];
    shots[index] = plainShot(firstShotId + index, second * 1000, utcOffset, kick);
  }
  return session;
}

const fieldsThatDiffer = (record, unpacked) =>
  Object.keys(record).filter((field) => record[field] !== unpacked[field]);

function encodeLine({ shots: _, ...session }, shots) {
  const packed = pack(session, shots);
  const unpacked = unpack(packed);
  const sessionFields = fieldsThatDiffer(session, unpacked).map((field) => [field, session[field]]);
  const shotFields = [
    ...new Set(shots.flatMap((shot, index) => fieldsThatDiffer(shot, unpacked.shots[index]))),
  ].map((field) => [field, shots.map((shot) => shot[field])]);
  return JSON.stringify([...packed, ...[sessionFields, shotFields].map(Object.fromEntries)]);
}

// Sessions never change in place, so saving one does not encode the others again.
const knownLines = new WeakMap();

export function encodeSession(session) {
  if (!knownLines.has(session)) {
    const lines = [];
    do {
      const from = lines.length * SHOTS_A_LINE;
      lines.push(encodeLine(session, session.shots.slice(from, from + SHOTS_A_LINE)));
    } while (lines.length * SHOTS_A_LINE < session.shots.length);
    knownLines.set(session, lines);
  }
  return knownLines.get(session);
}

/** The session with the shots of this line. */
export function decodeSessionLine(line) {
  const parsed = JSON.parse(line);
  const session = Object.assign(unpack(parsed), parsed[7]);
  const { shots } = session;
  for (const field in parsed[8]) {
    const values = parsed[8][field];
    for (let index = 0; index < shots.length; index += 1) shots[index][field] = values[index];
  }
  knownLines.set(session, [line]);
  return session;
}
