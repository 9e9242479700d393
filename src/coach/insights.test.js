import { PROFILE, evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, historyFrom, withAll } from '../../test/shots';
import { isOpenInsight, reviewInsights } from './insights';

const idsOf = (insights) => insights.map(({ id }) => id);
const review = (shots, { known = [], shotsChangedOn = TODAY, daysLater = 0 } = {}) =>
  reviewInsights({ known, shotsChangedOn }, historyFrom(shots), PROFILE, TODAY + daysLater);

test('the order is by strength, then furthest past the threshold, then key', () => {
  const mended = [...ago(70, [...kicks(1, 40, 0), ...evenKicks(300, 270)]), ...kicks(1, 10)];
  const weak = [...kicks(3, 5, 2), ...kicks(2, 5, 2), ...kicks(6, 5, 1)];
  const insights = review([...mended, ...ago(0, weak), ...kicks(7, 40, 28)]);
  expect(insights.map(({ id, strength }) => `${strength} ${id}`)).toEqual([
    'clear predictable-left',
    'early weak_zone-6',
    'early weak_zone-2',
    'early weak_zone-3',
    'better weak_zone-1',
  ]);
  expect(insights.map(isOpenInsight)).toEqual([true, true, true, true, false]);
});

test('a known insight keeps its identity, with the numbers of today', () => {
  const known = [{ id: 'predictable-left', createdAt: 5, dismissed: true }];
  const [kept] = review(kicks(7, 25), { known, shotsChangedOn: null });
  expect(kept).toMatchObject({ createdAt: 5, dismissed: true, detail: { count: { goals: 25 } } });
  expect(isOpenInsight(kept)).toBe(false);
  expect(review(kicks(7, 25))).toMatchObject([{ createdAt: null, dismissed: false }]);
});

test('the passing of days may remove an insight, but never creates one', () => {
  const shots = [...ago(6, evenKicks(12, 12)), ...evenKicks(12, 3)];
  expect(review(shots, { shotsChangedOn: null, daysLater: 1 })).toEqual([]);
  expect(review(shots, { shotsChangedOn: TODAY, daysLater: 1 })).toEqual([]);
  const known = review(shots, { shotsChangedOn: TODAY + 1, daysLater: 1 });
  expect(idsOf(known)).toEqual(['declining_form']);
  expect(review(shots, { known, shotsChangedOn: null, daysLater: 7 })).toEqual([]);
});

test('a stored id that this release does not know is ignored', () => {
  const known = [{ id: 'retired-4', createdAt: 5, dismissed: false }];
  expect(idsOf(review(kicks(7, 20), { known }))).toEqual(['predictable-left']);
});

test.each([
  ['saved', true, 'pace-mid-center'],
  ['saved', false, 'weak-mid-center'],
  ['miss', true, 'weak-mid-center'],
])('a zone lost as %s, with keeper %s, leads to %s', (outcome, keeper, drillId) => {
  const shots = withAll({ keeper }, [...kicks(5, 6, 0, outcome), ...evenKicks(9, 9)]);
  expect(review(shots)).toMatchObject([{ id: 'weak_zone-5', drillId }]);
});
