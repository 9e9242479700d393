import { kicks } from '../../test/histories';
import { TODAY, historyFrom, sessionsFrom, withAll } from '../../test/shots';
import { historyOf, listLastShots } from './history';
import { keeperView } from './keeper';

const idsOf = (listed) => listed.map(({ shot }) => shot.id);

test('shots are ordered by day, and then as they were logged', () => {
  const [morning, evening, earlier] = sessionsFrom([
    ...withAll({ daysAgo: 0.4 }, kicks(1, 2)),
    ...kicks(2, 1),
    ...withAll({ daysAgo: 3 }, kicks(3, 1)),
  ]);
  const withForgottenKick = {
    ...morning,
    shots: [...morning.shots, { ...morning.shots[0], id: 5 }],
  };
  const history = historyOf([withForgottenKick, evening, earlier]);
  expect(idsOf(listLastShots(history, 9))).toEqual([4, 1, 2, 3, 5]);
  expect(idsOf(listLastShots(history, 1))).toEqual([5]);
});

test('shots dated after tomorrow stay out of the last 30', () => {
  const shotsDated = (daysAgo) =>
    keeperView(historyFrom([...kicks(9, 5), ...withAll({ daysAgo }, kicks(7, 25))]), TODAY).shots;
  expect([shotsDated(-1), shotsDated(-2)]).toEqual([30, 5]);
});
