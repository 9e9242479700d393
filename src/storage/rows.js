import { StorageProblem } from './problems';

// Packs rows of up to six integers as printable text: the number of rows, then for each row one
// character that says which columns differ from the row above, and each of those differences.
// A number is written five bits a character, low bits first; a sixth bit says that more follow.

const FIRST_CODE = 63;
const MORE = 32;
// Ten characters hold 50 bits, so every sum here stays an exact integer.
const LONGEST = 10;
const LARGEST = MORE ** LONGEST;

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
  let above = [0, 0, 0, 0, 0, 0];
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

const ALL_COLUMNS = [0, 1, 2, 3, 4, 5];
// The columns that each character at the start of a row names, by its code.
const CHANGED = Array.from({ length: FIRST_CODE + 64 }, (_, code) =>
  ALL_COLUMNS.filter((column) => (code - FIRST_CODE) & (1 << column)),
);
const MORE_CODE = FIRST_CODE + MORE;
const ONLY_CHARACTERS = /^[?-~]+$/;
const ascii = new TextEncoder();

function numberIn(codes, start, end) {
  if (end - start > LONGEST || end > codes.length) throw new StorageProblem('damaged');
  let value = codes[end - 1] - FIRST_CODE;
  for (let at = end - 2; at >= start; at -= 1) value = value * MORE + codes[at] - MORE_CODE;
  return value;
}

/** How many rows a text holds, and the position of the first. */
export function readHead(text) {
  const codes = [];
  do codes.push(text.charCodeAt(codes.length));
  while (codes.at(-1) >= MORE_CODE);
  const count = numberIn(codes, 0, codes.length);
  if (!(count >= 0 && count < text.length)) throw new StorageProblem('damaged');
  return { count, position: codes.length };
}

/**
 * For each of the `wanted` columns, each row's difference from the one above, for at most `limit`
 * rows. The other columns are passed over. Throws a 'damaged' problem for text that packRows could
 * not have written.
 */
export function readSteps(text, wanted, limit = Infinity) {
  const codes = ascii.encode(text);
  let { count, position } = readHead(text);
  const length = Math.min(count, limit);
  const steps = ALL_COLUMNS.map((column) => wanted.includes(column) && Array(length).fill(0));
  for (let index = 0; index < length; index += 1) {
    const changed = CHANGED[codes[position++]];
    if (changed === undefined) throw new StorageProblem('damaged');
    for (let at = 0; at < changed.length; at += 1) {
      const start = position;
      while (codes[position++] >= MORE_CODE);
      const column = steps[changed[at]];
      if (column === false) continue;
      const step = numberIn(codes, start, position);
      column[index] = step & 1 ? (step + 1) / -2 : step / 2 + 1;
    }
  }
  const sound = length < count || (position === text.length && ONLY_CHARACTERS.test(text));
  if (!sound) throw new StorageProblem('damaged');
  return steps;
}

/** At most `limit` items. `fromRow(row, index)` must not keep the row, which is reused. */
export function unpackRows(text, fromRow, limit) {
  const steps = readSteps(text, ALL_COLUMNS, limit);
  const row = [0, 0, 0, 0, 0, 0];
  const items = [];
  for (let index = 0; index < steps[0].length; index += 1) {
    for (let column = 0; column < 6; column += 1) row[column] += steps[column][index];
    items.push(fromRow(row, index));
  }
  return items;
}
