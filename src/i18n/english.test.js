import { t } from 'i18next';

import '.';
import { MILESTONES } from '../coach';

test('plurals work without the engine’s own Intl.PluralRules', () => {
  expect([1, 2].map((count) => t('common.shots', { count }))).toEqual(['1 shot', '2 shots']);
});

test.each(MILESTONES)('milestone $key has a name', ({ key }) => {
  expect(t(`milestones.names.${key}`, { defaultValue: 'missing' })).not.toBe('missing');
});
