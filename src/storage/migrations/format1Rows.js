// Format 1 packed rows of up to six integers as text: the number of rows, then for each row one
// character that says which columns differ from the row above, and each of those differences.
// A number takes five bits a character, low bits first; a sixth bit says that more follow.

const FIRST_CODE = 63;
const MORE = 32;

/** Throws for text that was not packed this way. */
export function unpackRows(text) {
  let at = 0;
  function readDigit() {
    const digit = text.charCodeAt(at++) - FIRST_CODE;
    if (!(digit >= 0 && digit < 2 * MORE)) throw new Error('Not packed rows');
    return digit;
  }
  function readNumber() {
    const digit = readDigit();
    return digit < MORE ? digit : digit - MORE + MORE * readNumber();
  }

  const rows = [];
  let row = [0, 0, 0, 0, 0, 0];
  for (let left = readNumber(); left > 0; left -= 1) {
    const changedColumns = readDigit();
    row = row.map((above, column) => {
      if (!(changedColumns & (1 << column))) return above;
      const step = readNumber();
      return above + (step % 2 === 1 ? -(step + 1) / 2 : step / 2 + 1);
    });
    rows.push(row);
  }
  if (at !== text.length) throw new Error('Not packed rows');
  return rows;
}
