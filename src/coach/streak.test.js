import { historyFrom } from '../../test/shots';
import { dayOfMoment, parseMoment } from '../clock';
import { streakOf } from './streak';

function streakAt(now, times) {
  const shots = times
    .map(parseMoment)
    .map(({ at, utcOffset }) => ({ takenAt: at, utcOffset, zone: 7, outcome: 'goal' }));
  return streakOf(historyFrom(shots), dayOfMoment(parseMoment(now)));
}
const noon = (...dates) => dates.map((date) => `${date}T12:00Z`);

test('a week runs from Monday to Sunday, over New Year too', () => {
  const times = noon('2026-12-28', '2026-12-31', '2027-01-03');
  expect(streakAt('2027-01-03T23:59Z', times)).toEqual({ weeks: 1, daysThisWeek: 3 });
  expect(streakAt('2027-01-04T00:00Z', times)).toEqual({ weeks: 1, daysThisWeek: 0 });
  expect(streakAt('2027-01-11T00:00Z', times)).toEqual({ weeks: 0, daysThisWeek: 0 });
});

test('a Sunday does not count towards the week after it', () => {
  const times = noon('2027-01-03', '2027-01-04', '2027-01-05');
  expect(streakAt('2027-01-06T12:00Z', times)).toEqual({ weeks: 0, daysThisWeek: 2 });
});

test('the end of daylight saving breaks nothing', () => {
  const times = [
    ...['2026-10-19T00:10+02:00', '2026-10-21T18:00+02:00', '2026-10-25T23:50+01:00'],
    ...['2026-10-26T00:10+01:00', '2026-10-28T18:00+01:00', '2026-11-01T23:50+01:00'],
  ];
  expect(streakAt('2026-11-02T08:00+01:00', times).weeks).toBe(2);
});

test('a flight does not move the days that were already logged', () => {
  const inAuckland = ['2026-12-28T07:00+13:00', '2026-12-30T07:00+13:00', '2027-01-01T07:00+13:00'];
  expect(streakAt('2027-01-05T09:00-08:00', inAuckland).weeks).toBe(1);
});
