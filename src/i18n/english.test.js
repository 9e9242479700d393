import { t } from 'i18next';

import '.';
import { takeMissingWords } from '../../test/missingWords';
import { MILESTONES } from '../coach';
import english from './english';

test('plurals work without the engine’s own Intl.PluralRules', () => {
  expect([1, 2].map((count) => t('common.shots', { count }))).toEqual(['1 shot', '2 shots']);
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

test.each(MILESTONES)('milestone $key has a name', ({ key }) => {
  expect(t(`milestones.names.${key}`)).not.toBe('');
});

test('no sentence names a statistical test', () => {
  const jargon = /binomial|fisher|wilson|interval|significan|p-value/i;
  expect(JSON.stringify(english)).not.toMatch(jargon);
});
