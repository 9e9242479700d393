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

/**
 * Returns { count, items }, with at most `limit` items. `fromRow(row, index)` must not keep the
 * row, which is reused. Throws a 'damaged' problem for text that packRows could not have written.
 */
export function unpackRows(text, fromRow, limit = Infinity) {
  let position = 0;
  const readNumber = () => {
    for (let value = 0, scale = 1; scale < LARGEST; scale *= MORE) {
      const bits = text.charCodeAt(position++) - FIRST_CODE;
      if (bits >= 0 && bits < MORE) return value + bits * scale;
      if (!(bits >= MORE && bits < 64)) break;
      value += (bits - MORE) * scale;
    }
    throw new StorageProblem('damaged');
  };

  const count = readNumber();
  const wanted = Math.min(count, limit);
  const row = [0, 0, 0, 0, 0, 0];
  const items = [];
  for (let index = 0; index < wanted; index += 1) {
    let changed = text.charCodeAt(position++) - FIRST_CODE;
    if (!(changed >= 0 && changed < 64)) throw new StorageProblem('damaged');
    for (let column = 0; changed > 0; column += 1, changed >>= 1) {
      if ((changed & 1) === 0) continue;
      const step = readNumber();
      row[column] += step % 2 === 0 ? step / 2 + 1 : -(step + 1) / 2;
    }
    items.push(fromRow(row, index));
  }
  if (wanted === count && position !== text.length) throw new StorageProblem('damaged');
  return { count, items };
}
