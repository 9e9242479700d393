import { LANGUAGES, formatDay, formatTime, languageOf, switchLanguage, setRegion } from '.';
import { takeMissingWords } from '../../test/missingWords';
import { t } from '../../test/translation';
import { dayOf } from '../clock';
import { MILESTONES } from '../coach';

const CODES = Object.keys(LANGUAGES);

const flatten = (words, path) =>
  typeof words === 'string'
    ? [[path, words]]
    : Object.entries(words).flatMap(([key, inner]) => flatten(inner, `${path}.${key}`));

function wordsOf(code) {
  const [strings, content] = LANGUAGES[code].load();
  return new Map([...flatten(strings.default, 'strings'), ...flatten(content, 'content')]);
}

const marksIn = (text) => (text.match(/{{.*?}}|\*\*/g) ?? []).sort();

afterEach(() => switchLanguage('en'));

describe.each(CODES)('%s', (code) => {
  const [words, english] = [wordsOf(code), wordsOf('en')];

  test('has the keys, plural forms, placeholders and bold marks that English has', () => {
    const shapeOf = (all) =>
      Object.fromEntries([...all].map(([key, text]) => [key, marksIn(text)]));
    // A zone is named by its `place` within a sentence, and by its `name` at the start of one.
    const alike = (shape) => JSON.parse(JSON.stringify(shape).replaceAll('{{name}}', '{{place}}'));
    const sorted = (shape) =>
      Object.entries(alike(shape)).map(([key, marks]) => [key, marks.sort()]);
    expect(Object.fromEntries(sorted(shapeOf(words)))).toEqual(
      Object.fromEntries(sorted(shapeOf(english))),
    );
  });

  test('gives every count a singular and a plural', () => {
    const counted = [...words].filter(
      ([key, text]) => /{{count}}/.test(text) || /_(one|other)$/.test(key),
    );
    const lacking = counted.filter(([key]) => {
      const stem = key.replace(/_(zero|one|other)$/, '');
      return !words.has(`${stem}_one`) || !words.has(`${stem}_other`);
    });
    expect(lacking).toEqual([]);
  });

  test('names every milestone, and no statistical test', () => {
    for (const { key } of MILESTONES)
      expect(words.has(`strings.milestones.names.${key}`)).toBe(true);
    expect([...words.values()].join()).not.toMatch(/binomial|fisher|wilson|interval|significan/i);
  });
});

test('no sentence is left in English in another language', () => {
  const english = wordsOf('en');
  const isWorded = (text) => /[a-z]{4}/i.test(text.replace(/{{.*?}}/g, ''));
  for (const code of CODES.slice(1)) {
    expect(
      [...wordsOf(code)].filter(([key, text]) => isWorded(text) && text === english.get(key)),
    ).toEqual([]);
  }
});

test('Spanish keeps to one word for each thing', () => {
  const others =
    /\b(disparos?|chut\w*|remates?|arco|arquer\w+|guardameta|ataja\w+|vosotros|usted)\b/i;
  expect([...wordsOf('es')].filter(([, text]) => others.test(text))).toEqual([]);
});

test.each([
  [['es'], 'es'],
  [['ca', 'es', 'en'], 'es'],
  [['en', 'es'], 'en'],
  [['de', 'constructor', null], 'en'],
])('a phone that asks for %j gets %s', (asked, code) => {
  expect(languageOf(asked.map((languageCode) => ({ languageCode })))).toBe(code);
});

test.each([
  ['en', ['0 shots', '1 shot', '2 shots']],
  ['es', ['0 tiros', '1 tiro', '2 tiros']],
])('plurals in %s work without the engine’s own Intl.PluralRules', (code, forms) => {
  switchLanguage(code);
  expect([0, 1, 2].map((count) => t('common.shots', { count }))).toEqual(forms);
});

test.each([
  ['a key', 'common.nothing', {}, /no string common.nothing/],
  ['a count', 'common.shots', {}, /no string common.shots/],
  ['a value', 'zone.full', { zone: 1 }, /no {{place}}/],
  ['a value that is named', 'zone.full', { zone: 1, place: undefined }, /no {{place}}/],
])('the lack of %s is reported', (_what, key, values, report) => {
  expect(t(key, values)).not.toMatch(/{{|common/);
  expect(takeMissingWords()).toEqual([expect.stringMatching(report)]);
});

test('a value that looks like a placeholder or a key stays text', () => {
  const title = '{{count}} $t(common.back) <b>';
  expect(t('common.about', { title })).toBe(`About: ${title}`);
});

test.each([
  ['en', 'short', '6 Jan', 'Jan 6'],
  ['en', 'full', '6 Jan 2027', 'Jan 6, 2027'],
  ['en', 'heading', 'Wed 6 January', 'Wed, January 6'],
  ['en', 'month', 'January 2027', 'January 2027'],
  ['es', 'full', '6 ene 2027', 'ene 6, 2027'],
  ['es', 'heading', 'mié 6 de enero', 'mié, enero 6'],
])('in %s the %s style follows the region’s order', (code, style, dayFirst, monthFirst) => {
  switchLanguage(code);
  const written = ['GB', 'AR', null, 'US'].map((regionCode) => {
    setRegion({ regionCode, uses24hourClock: true });
    return formatDay(t, dayOf(Date.parse('2027-01-06T12:00Z'), 0), style);
  });
  expect(written).toEqual([dayFirst, dayFirst, dayFirst, monthFirst]);
});

test.each([
  ['en', false, ['12:05 AM', '12:05 PM', '3:05 PM']],
  ['en', true, ['00:05', '12:05', '15:05']],
  ['es', false, ['12:05 a.\u00a0m.', '12:05 p.\u00a0m.', '3:05 p.\u00a0m.']],
])('in %s with the 24-hour clock %s', (code, uses24hourClock, times) => {
  switchLanguage(code);
  setRegion({ regionCode: 'US', uses24hourClock });
  const at = (hour) => formatTime(t, Date.UTC(2027, 0, 6, hour - 1, 5), 60);
  expect([0, 12, 15].map(at)).toEqual(times);
});
