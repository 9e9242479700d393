import { t } from 'i18next';

import '.';
import { MILESTONES } from '../coach';
import english from './english';

test('plurals work without the engine’s own Intl.PluralRules', () => {
  expect([1, 2].map((count) => t('common.shots', { count }))).toEqual(['1 shot', '2 shots']);
});

test.each(MILESTONES)('milestone $key has a name', ({ key }) => {
  expect(t(`milestones.names.${key}`, { defaultValue: 'missing' })).not.toBe('missing');
});

test('no sentence names a statistical test', () => {
  const jargon = /binomial|fisher|wilson|interval|significan|p-value/i;
  expect(JSON.stringify(english)).not.toMatch(jargon);
});
