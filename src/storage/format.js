import { lruMemoize } from '@reduxjs/toolkit';

import { StorageProblem } from './problems';
import { decodeSessionLine } from './sessionLines';
import { readSigned, readSignedLine, sign } from './signedText';

// The stored format: keys, and values to and from text. docs/storage.md describes it.

export const VERSION = 2;

/** The last of these that exists is in use. The next is taken when that one cannot be read. */
export const ROOT_KEYS = ['', ':1', ':2', ':3'].map((suffix) => `penalties:root${suffix}`);

/** A page lives in one of two slots, so that its next version never replaces the one in use. */
export const SLOTS = ['a', 'b'];
export const pageKey = (number, slot) => `penalties:page:${number}:${slot}`;
export const pageKeys = (number) => SLOTS.map((slot) => pageKey(number, slot));

/** While pages are being changed, this lists the keys that no root has committed yet. */
export const PENDING_KEY = 'penalties:pending';
export const encodePending = (keys) => sign('pending', JSON.stringify(keys));
export const decodePending = (value) => readSigned('pending', value, JSON.parse);

/** Blank space that is given up when storage is full, so that a deletion can still be written. */
export const RESERVE = { key: 'penalties:reserve', value: ' '.repeat(12_000) };

// iOS keeps short values in one file and long ones in their own, and deletes the old file first
// when a value turns short. The root therefore stays long.
const SHORTEST_ROOT = 1025;
export const padRoot = (lines) => `${`${lines.join('\n')}\n`.padEnd(SHORTEST_ROOT - 1)}.`;

export const encodePage = (number, { revision, lines }) =>
  sign(`page:${number}`, [revision, ...lines].join('\n'));

/** { revision, lines, sessions }, or null if the value is damaged. */
export const decodePage = (number, value) =>
  readSigned(`page:${number}`, value, (text) => {
    const [revision, ...lines] = text.split('\n');
    return { revision: Number(revision), lines, sessions: lines.map(decodeSessionLine) };
  });

const indexLine = (index) => sign('index', JSON.stringify({ version: VERSION, ...index }));

// It lists every page, and a shot does not change it.
const pageIndexLine = lruMemoize((pages, oldKeyCount, hasLeftovers) =>
  indexLine({
    listsPending: true,
    pages: pages.map(({ slot, contents }) => [slot, ...contents]),
    oldKeyCount,
    hasLeftovers,
  }),
);

/** Each part is written twice, so that damage in one place costs nothing. */
export function encodeRoot({ pages, oldKeyCount, hasLeftovers, leftOut }, records, openLine) {
  const recordsLine = sign('records:2', JSON.stringify({ records, openLine, leftOut }));
  const index = pageIndexLine(pages, oldKeyCount, hasLeftovers);
  return padRoot([index, recordsLine, recordsLine, index]);
}

/** The root while a reset is under way. Keys are numbered up to `keyCount`, at least. */
export const encodeWipeMarker = (keyCount) => padRoot([indexLine({ wipe: { keyCount } })]);

/** The index of a root in any format, or null if it is damaged. Refuses a newer format. */
export function decodeIndex(value) {
  const index = readSignedLine('index', value, JSON.parse);
  if (index?.version > VERSION) throw new StorageProblem('newer');
  return index;
}

/** { records, openSession, leftOut }, or null if no copy of them is sound. */
export const decodeRecords = (value) =>
  readSignedLine('records:2', value, (text) => {
    const { openLine, ...rest } = JSON.parse(text);
    return { ...rest, openSession: openLine && decodeSessionLine(openLine) };
  });
