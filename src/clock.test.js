import {
  addMonths,
  createClock,
  dayOfMoment,
  firstDayOfMonth,
  firstDayOfWeek,
  isoDate,
  parseMoment,
} from './clock';

const dayOn = (date) => dayOfMoment(parseMoment(`${date}T12:00Z`));

afterEach(() => jest.restoreAllMocks());

describe('the clock', () => {
  const setTime = (iso) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(iso));

  test.each([
    ['America/Los_Angeles', -480],
    ['Pacific/Kiritimati', 840],
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -210],
  ])('follows a traveller to %s at once, at any hour', (destination, utcOffset) => {
    for (let hour = 0; hour < 24; hour += 1) {
      const at = Date.UTC(2026, 11, 31, hour, 7, 9);
      jest.spyOn(Date, 'now').mockReturnValue(at + 500);
      let timeZone = 'Europe/Berlin';
      const clock = createClock(() => timeZone);
      expect(clock.now()).toEqual({ at, utcOffset: 60 });
      timeZone = destination;
      expect(clock.now()).toEqual({ at, utcOffset });
    }
  });

  test('moves to summer time on the second, and asks Intl only then', () => {
    const clock = createClock(() => 'Europe/London');
    setTime('2027-03-28T00:50:00Z');
    clock.now();
    const formatters = jest.spyOn(Intl, 'DateTimeFormat');
    setTime('2027-03-28T00:59:59Z');
    expect(clock.now().utcOffset).toBe(0);
    expect(formatters).not.toHaveBeenCalled();
    formatters.mockRestore();
    setTime('2027-03-28T01:00:00Z');
    expect(clock.now().utcOffset).toBe(60);
  });

  test('still tells the time in a zone that Intl refuses', () => {
    setTime('2027-01-06T19:00:00Z');
    const { at, utcOffset } = createClock(() => 'Nowhere/Known').now();
    expect([at, Math.abs(utcOffset)]).toEqual([Date.now(), 0]);
  });
});

test.each([
  ['2027-01-06', '2027-01-04', '2027-01-01', '2026-12-01'],
  ['2027-01-03', '2026-12-28', '2027-01-01', '2026-12-01'],
  ['2028-03-31', '2028-03-27', '2028-03-01', '2028-02-01'],
  ['1969-12-29', '1969-12-29', '1969-12-01', '1969-11-01'],
])('%s has its Monday, its month and the month before', (date, ...expected) => {
  const month = firstDayOfMonth(dayOn(date));
  expect([firstDayOfWeek(dayOn(date)), month, addMonths(month, -1)].map(isoDate)).toEqual(expected);
});
