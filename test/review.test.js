import { readHistory } from '../scripts/readHistory';
import { reviewHistory } from '../scripts/reviewHistory';
import { evenKicks, historyWith, kicks, session } from './histories';

const review = (sessions) => reviewHistory(readHistory(historyWith(sessions)));

test('the next drill can be recorded as it is given, and is not given twice running', () => {
  const weak = session([...kicks(1, 20, 2), ...evenKicks(60, 50)], { daysAgo: 1 });
  const [{ next }] = review([weak]);
  expect(next).toEqual({
    insight: 'weak_zone-1',
    zones: Array(6).fill([1, 5, 9]).flat(),
    session: { drillId: 'weak-top-left', subjectId: 'weak_zone-1', pressure: false },
  });
  const shots = next.zones.map((zone) => ({ zone, outcome: zone === 1 ? 'miss' : 'goal' }));
  expect(review([weak, session(shots, next.session)])[1].next.session.drillId).toBe(
    'weak-mid-left',
  );
});

test('progress is null for five days, and then has a verdict', () => {
  const days = [10, 10, 30, 30, 55, 55].map((goals, index) =>
    session(evenKicks(60, goals), { daysAgo: 10 - 2 * index }),
  );
  expect(review(days).map(({ progress }) => progress)).toEqual([...Array(5).fill(null), 'up']);
});
