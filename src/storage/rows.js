import { StorageProblem } from './problems';

// Packs rows of up to six integers as printable text: the number of rows, then for each row one
// character that says which columns differ from the row above, and each of those differences.
// A number is written five bits a character, low bits first; a sixth bit says that more follow.

const FIRST_CODE = 63;
const MORE = 32;
// Ten characters hold 50 bits, so every sum here stays an exact integer.
const LARGEST = 2 ** 50;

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

// The columns that each character at the start of a row names.
const COLUMNS = CHARACTERS.map((_, bits) => [0, 1, 2, 3, 4, 5].filter((at) => bits & (1 << at)));

/**
 * Calls `visit(row, index)` for at most `limit` rows, and returns how many the text holds. The row
 * is reused. Throws a 'damaged' problem for text that packRows could not have written.
 */
export function readRows(text, visit, limit = Infinity) {
  let position = 0;
  function readNumber() {
    let bits = text.charCodeAt(position++) - FIRST_CODE;
    let value = 0;
    let scale = 1;
    for (; bits >= MORE && bits < 64; scale *= MORE) {
      value += (bits - MORE) * scale;
      bits = text.charCodeAt(position++) - FIRST_CODE;
    }
    if (bits >= 0 && bits < MORE && scale < LARGEST) return value + bits * scale;
    throw new StorageProblem('damaged');
  }

  const count = readNumber();
  const wanted = Math.min(count, limit);
  const row = [0, 0, 0, 0, 0, 0];
  for (let index = 0; index < wanted; index += 1) {
    const columns = COLUMNS[text.charCodeAt(position++) - FIRST_CODE];
    if (columns === undefined) throw new StorageProblem('damaged');
    for (let at = 0; at < columns.length; at += 1) {
      const step = readNumber();
      row[columns[at]] += step & 1 ? (step + 1) / -2 : step / 2 + 1;
    }
    visit(row, index);
  }
  if (wanted === count && position !== text.length) throw new StorageProblem('damaged');
  return count;
}

/** Returns { count, items }, with what `fromRow(row, index)` makes of at most `limit` rows. */
export function unpackRows(text, fromRow, limit) {
  const items = [];
  const count = readRows(text, (row, index) => items.push(fromRow(row, index)), limit);
  return { count, items };
}
