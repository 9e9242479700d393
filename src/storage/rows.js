import { damaged } from './problems';

// Packs rows of up to six integers as printable text: the number of rows, then for each row one
// character that says which columns differ from the row above, and each of those differences.
// A number is written five bits a character, low bits first; a sixth bit says that more follow.

const FIRST_CODE = 63;
const MORE = 32;
// Ten characters hold 50 bits, so every sum here stays an exact integer.
const LONGEST = 10;
const LARGEST = MORE ** LONGEST;

// What the first row is compared with.
const NO_ROW = [0, 0, 0, 0, 0, 0];

const CHARACTERS = Array.from({ length: 64 }, (_, value) =>
  String.fromCharCode(FIRST_CODE + value),
);

function writeNumber(value) {
  if (value < MORE && CHARACTERS[value]) return CHARACTERS[value];
  if (!Number.isInteger(value) || value >= LARGEST) throw new RangeError(`Cannot store ${value}`);
  let text = '';
  let rest = value;
  for (; rest >= MORE; rest = Math.floor(rest / MORE)) text += CHARACTERS[MORE + (rest % MORE)];
  return text + CHARACTERS[rest];
}

/** `toRow(item, index)` gives an item's columns. */
export function packRows(items, toRow) {
  let text = writeNumber(items.length);
  let above = NO_ROW;
  for (let index = 0; index < items.length; index += 1) {
    const row = toRow(items[index], index);
    let changed = 0;
    let steps = '';
    for (let column = 0; column < row.length; column += 1) {
      const step = row[column] - above[column];
      if (step === 0) continue;
      changed |= 1 << column;
      steps += writeNumber(step > 0 ? step * 2 - 2 : -step * 2 - 1);
    }
    text += CHARACTERS[changed] + steps;
    above = row;
  }
  return text;
}

// The columns that each character at the start of a row names.
const CHANGED = CHARACTERS.map((_, bits) => [...NO_ROW.keys()].filter((at) => bits & (1 << at)));
const MORE_CODE = FIRST_CODE + MORE;
const ONLY_CHARACTERS = /^[?-~]+$/;

/** Reads the number at `cursor.at`, and moves the cursor past it. */
function readNumber(text, cursor) {
  let { at } = cursor;
  let value = 0;
  let weight = 1;
  let code = text.charCodeAt(at++);
  for (; code >= MORE_CODE; code = text.charCodeAt(at++)) {
    value += (code - MORE_CODE) * weight;
    weight *= MORE;
  }
  if (!(code >= FIRST_CODE && weight < LARGEST)) damaged();
  cursor.at = at;
  return value + (code - FIRST_CODE) * weight;
}

export function countRows(text, cursor = { at: 0 }) {
  const count = readNumber(text, cursor);
  return count < text.length ? count : damaged();
}

/**
 * What `fromRow(row, index)` makes of each row, for at most `limit` rows. It must not keep the row,
 * which is reused. Throws a 'damaged' problem for text that packRows could not have written.
 */
export function unpackRows(text, fromRow, limit = Infinity) {
  const cursor = { at: 0 };
  const count = countRows(text, cursor);
  const items = Array(Math.min(count, limit));
  const row = [...NO_ROW];
  for (let index = 0; index < items.length; index += 1) {
    const changed = CHANGED[text.charCodeAt(cursor.at++) - FIRST_CODE] ?? damaged();
    for (let turn = 0; turn < changed.length; turn += 1) {
      const step = readNumber(text, cursor);
      // Halved by multiplying: with a division here, Chromium reads a page three times slower.
      row[changed[turn]] += step & 1 ? (step + 1) * -0.5 : step * 0.5 + 1;
    }
    items[index] = fromRow(row, index);
  }
  const sound = limit < count || (cursor.at === text.length && ONLY_CHARACTERS.test(text));
  return sound ? items : damaged();
}
