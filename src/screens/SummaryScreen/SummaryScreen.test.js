import { within } from '@testing-library/react-native';

import { evenKicks, historyWith, kicks, session } from '../../../test/histories';
import { launch } from '../../../test/nativePlayer';

// Of the screen's 80 words, the coach's notes may take 25.
const MOST_WORDS = 55;
jest.mock('./CoachNotes', () => ({ CoachNotes: () => null }));

const DRILL = { drillId: 'accuracy-along-the-ground' };
const TIMEOUT = { zone: null, outcome: 'miss', timedOut: true };

/** Ends a session of `shots`, after each of `earlier` on a day before, all with the same fields. */
async function summaryOf(shots, earlier = [], fields) {
  const sessions = earlier.map((one, index) =>
    session(one, { ...fields, daysAgo: earlier.length - index }),
  );
  const player = await launch(
    historyWith([...sessions, session(shots, { ...fields, open: true })]),
  );
  await player.tap('home-end');
  return player;
}

const wordsOn = (player) =>
  [player.find('page-title'), ...within(player.find('page-body')).getAllByText(/[a-z]/i)]
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
    .flatMap((text) => text.split(/\s/))
    .filter((word) => /[a-z]/i.test(word));

test('a drill opens with its stars and its best, and one tap takes the rest of the day', async () => {
  const player = await summaryOf(kicks(7, 12, 8), [kicks(7, 12, 5)], DRILL);
  await player.hears('stars', /^2 /);
  await player.sees('best-at-drill', /^Your best at this drill$/);
  await player.sees('about-stars', /^10 goals earn three stars$/);
  await player.sees('new-record', /New record8 goals in a row$/);
  await player.sees('finish-today', /^8 more shots meet today's goal/);
  await player.counts('next-time', 0);
  await player.tap('finish-today');
  await player.sees('shot-count', /^0/);
});

test('a poor day gets its numbers and one next step, and a met goal urges nothing', async () => {
  const player = await summaryOf(kicks(7, 20, 4), [kicks(7, 12, 9)], DRILL);
  await player.hears('stars', /^0 /);
  await player.sees('about-stars', /^4\/12 in the drill$/);
  await player.sees('summary-accuracy', /^20%$/);
  await player.hears('summary-heat-7', /20%, 20 shots/);
  await player.sees('summary-goal-met', /Daily goal met/);
  await player.sees('next-time', /Next time: \w/);
  for (const id of ['best-at-drill', 'new-record', 'finish-today']) await player.counts(id, 0);
});

test('a good day short of a record is above the usual', async () => {
  const earlier = [kicks(7, 20, 18), ...Array(3).fill(evenKicks(20, 6))];
  const player = await summaryOf(evenKicks(20, 16), earlier);
  await player.sees('above-usual', /^Above your usual 45%$/);
});

describe(`its own words are at most ${MOST_WORDS}`, () => {
  const everyZone = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((zone) => kicks(zone, 1));

  test.each([
    ['a first session', [], 'new-first_shot'],
    ['records and milestones', [kicks(7, 95, 1)], 'new-shots_100'],
    ['a best and records', [[...everyZone, ...kicks(7, 11, 1)]], 'best-at-drill'],
  ])('with %s', async (_, earlier, id) => {
    const shots = [...everyZone, ...kicks(7, 6), TIMEOUT];
    const fields = { drillId: 'composure-best-of-five', pressure: true };
    const player = await summaryOf(shots, earlier, fields);
    for (const shown of [id, 'stars', 'who-won', 'finish-today']) await player.counts(shown, 1);
    await player.counts('new-record', earlier.length);
    await player.sees('summary-about', /1 timeout$/);
    expect(wordsOn(player).length).toBeLessThanOrEqual(MOST_WORDS);
  });
});
