import { evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, emptyGoal, historyFrom, pressed, sessionsFrom } from '../../test/shots';
import { historyOf } from './history';
import { recordsOf } from './personalRecords';

const recordsIn = (...parts) => recordsOf(historyFrom(parts.flat()), TODAY);

test('a new player has none', () => {
  expect(recordsIn()).toEqual({ run: { goals: 0, day: null }, keeper: null, empty: null });
});

test('a run goes on across sessions, and keeps the day on which it was first reached', () => {
  const { run } = recordsIn(
    ago(5, [...kicks(7, 1, 0), ...kicks(7, 2)]),
    ago(4, [...kicks(7, 1), ...pressed(kicks(7, 3, 2))]),
    ago(1, kicks(7, 6, 5)),
  );
  expect(run).toEqual({ goals: 5, day: TODAY - 4 });
});

test('the best session has ten shots, and is kept apart for a keeper and an empty goal', () => {
  expect(
    recordsIn(
      ago(4, evenKicks(10, 7)),
      ago(3, kicks(7, 9)),
      ago(2, emptyGoal(evenKicks(12, 10))),
      ago(1, evenKicks(20, 14)),
    ),
  ).toMatchObject({
    keeper: { goals: 7, shots: 10, accuracy: 70, day: TODAY - 4 },
    empty: { goals: 10, shots: 12, accuracy: 83, day: TODAY - 2 },
  });
});

test('a session that is still open is not yet the best', () => {
  const [open] = sessionsFrom(kicks(7, 10));
  expect(recordsOf(historyOf([{ ...open, endedAt: null }]), TODAY).keeper).toBeNull();
});

test('shots dated in the future set nothing', () => {
  expect(recordsIn(kicks(7, 10, 4), ago(-2, kicks(7, 10)))).toEqual(recordsIn(kicks(7, 10, 4)));
});
