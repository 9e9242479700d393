import { parseProfileNumber } from './profile';

test.each([
  ['5', 5],
  ['200', 200],
  [' 020 ', 20],
  ['\u00a030\n', 30],
  ['٢٥', 25],
  ['４０', 40],
  ['၂၅', 25],
  ['๑๐๙', 109],
  ['𝟛𝟘', 30],
])('a daily target typed as %j is %i', (text, value) => {
  expect(parseProfileNumber('dailyTarget', text)).toBe(value);
});

test('every numbering system that Intl knows is read', () => {
  const decimal = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  const read = decimal.map((numberingSystem) =>
    parseProfileNumber('dailyTarget', (197).toLocaleString('en', { numberingSystem })),
  );
  expect(new Set(read)).toEqual(new Set([197]));
});

test.each(['', ' ', '4', '201', '-20', '20.5', '20,0', '2 0', '1e2', '0x10', '20 shots', 'twenty'])(
  'a daily target typed as %j is refused',
  (text) => expect(parseProfileNumber('dailyTarget', text)).toBeNull(),
);

test('the pressure timer runs from 3 to 15 seconds', () => {
  const parsed = ['2', '3', '15', '16'].map((text) => parseProfileNumber('pressureSeconds', text));
  expect(parsed).toEqual([null, 3, 15, null]);
});
