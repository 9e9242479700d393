import { recordsFrom } from '../../test/shots';
import { decodePage, encodePage } from './format';
import { sessionCodec, shotCodec, skimShots } from './records';
import { countRows, packRows, unpackRows } from './rows';

const pack = (rows) => packRows(rows, (row) => row);
const unpack = (text, limit) => unpackRows(text, (row) => row[0], limit);

// Two rows of one column, 1 and then 100: the count, then each row's start and its difference.
const TEXT = 'A@?@cE';
const NO_SUCH_KIND = pack([[1, 1, 0, 0, 240]]);

test('rows are packed as the format says', () => {
  expect(pack([[1], [100]])).toBe(TEXT);
  expect(unpack(TEXT)).toEqual([1, 100]);
});

test.each([
  ['a number that is cut short', () => unpack('A@c', 1)],
  ['a number of eleven characters', () => unpack(`@@${'~'.repeat(10)}@`)],
  ['more rows than it has characters', () => countRows('^@?')],
  ['a row that starts with a foreign character', () => unpack('A@? cE')],
  ['a foreign character inside a number', () => unpack('A@?@éE')],
  ['more after the last row', () => unpack(`${TEXT}?`)],
  ['a kind of shot that does not exist', () => shotCodec.unpack(NO_SUCH_KIND)],
  ['such a kind, when only skimmed,', () => skimShots({ text: NO_SUCH_KIND, count: 1 })],
  ['a list of drills that is not JSON', () => sessionCodec.unpack(`[\t${pack([])}`)],
  [
    'a drill that its page does not name',
    () => sessionCodec.unpack(`[]\t${pack([[1, 0, 0, 0, 2]])}`),
  ],
])('text with %s is damaged', (_name, read) => {
  expect(read).toThrow(expect.objectContaining({ problem: 'damaged' }));
});

test('a page with the right sum but no count of rows is damaged', () => {
  expect(decodePage('shots', 0, encodePage('shots', 0, { text: '~' }))).toBeNull();
});

test.each([0.3, 2 ** 50, NaN])('a shot with a response of %d ms is refused', (responseMs) => {
  const [shot] = recordsFrom([{ zone: 1, outcome: 'goal' }]);
  expect(() => shotCodec.pack([{ ...shot, responseMs }])).toThrow(RangeError);
});
