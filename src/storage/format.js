import { lruMemoize } from 'reselect';
import { buf as crc32 } from 'crc-32';

import { LOGS, LOG_NAMES } from './log';
import { StorageProblem } from './problems';

// The stored format: keys, and values to and from text. docs/storage.md describes it.

export const VERSION = 1;

export const ROOT_KEY = 'penalties:root';
export const pageKey = (log, index, slot) => `penalties:${log}:${index}:${slot}`;
export const asideKey = (index) => `penalties:aside:${index}`;

/** A page lives in one of two slots, so that its next version never replaces the one in use. */
export const SLOTS = ['a', 'b'];
export const LOST_SLOT = 'x';

// iOS keeps short values in one file and long ones in their own, and deletes the old file first
// when a value turns short. The root therefore stays long.
const SHORTEST_ROOT = 1025;
// Blank space in the root, given up when storage is full so that a deletion can still be written.
const RESERVE = ' '.repeat(10_000);

export const EMPTY_DATA = {
  profile: null,
  openSession: null,
  insights: { current: [], changedOn: null },
  milestones: [],
  lessonReads: [],
  shots: LOGS.shots.empty,
  sessions: LOGS.sessions.empty,
};
const RECORDS = Object.keys(EMPTY_DATA).filter((name) => !LOG_NAMES.includes(name));

// The library sums bytes twice as fast as it sums text.
const utf8 = new TextEncoder();
// The name is part of the sum, so a sound value in the wrong place fails too.
const checksum = (name, text) =>
  (crc32(utf8.encode(name + text)) >>> 0).toString(36).padStart(7, '0');
const sign = (name, text) => `${checksum(name, text)} ${text}`;

/** What `parse` makes of a signed value, or null if the value is damaged. */
function readSigned(name, value, parse) {
  const text = value?.slice(8);
  if (text === undefined || value.slice(0, 8) !== `${checksum(name, text)} `) return null;
  try {
    return parse(text);
  } catch {
    return null;
  }
}

export const encodePage = (log, index, page) => sign(`${log}:${index}`, page.text);
export const decodePage = (log, index, value) =>
  readSigned(`${log}:${index}`, value, LOGS[log].pageFromText);

// Each line of the root is remembered, so a shot packs and sums only the line that it changed.
const indexLine = lruMemoize((shots, sessions) =>
  sign('index', JSON.stringify({ version: VERSION, slots: { shots, sessions } })),
);
const recordsLine = lruMemoize((...values) =>
  sign('records', JSON.stringify(Object.fromEntries(RECORDS.map((name, i) => [name, values[i]])))),
);
const newestLine = (log) =>
  lruMemoize(({ nextId, newest }) => sign(log, `${nextId} ${LOGS[log].codec.pack(newest)}`));
const [sessionsLine, shotsLine] = [newestLine('sessions'), newestLine('shots')];

const pad = (lines, reserve) => `${`${lines.join('\n')}\n${reserve}`.padEnd(SHORTEST_ROOT - 1)}.`;

export function encodeRoot(data, slots, { reserve }) {
  const lines = [
    indexLine(slots.shots, slots.sessions),
    recordsLine(...RECORDS.map((name) => data[name])),
    sessionsLine(data.sessions),
    shotsLine(data.shots),
  ];
  return pad(lines, reserve ? RESERVE : '');
}

/** The root while a reset is under way. `pages` says how many each log had. */
export const encodeWipeMarker = (pages) =>
  pad([sign('index', JSON.stringify({ version: VERSION, wipe: pages }))], '');

function parseNewest(log, text) {
  const space = text.indexOf(' ');
  const newest = LOGS[log].codec.unpack(text.slice(space + 1));
  return { nextId: Number(text.slice(0, space)), newest };
}

/**
 * The root's parts: { index, records, sessions, shots }, each null if its line is damaged, and
 * `whole`. Lines are found by their sums, so a stray line break does not shift the ones after it.
 */
export function decodeRoot(value) {
  const lines = value.split('\n');
  const part = (name, parse) =>
    lines.reduce((found, line) => found ?? readSigned(name, line, parse), null);

  const index = part('index', JSON.parse);
  if (index?.version > VERSION) throw new StorageProblem('newer');
  const parts = {
    index,
    records: part('records', JSON.parse),
    sessions: part('sessions', (text) => parseNewest('sessions', text)),
    shots: part('shots', (text) => parseNewest('shots', text)),
  };
  const whole = Object.values(parts).every(Boolean) && /^ *\.$/.test(lines.slice(4).join('\n'));
  return { ...parts, whole };
}
