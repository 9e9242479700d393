import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch, textOf as joinedText } from '../../test/nativePlayer';

const EVEN_IF_HIDDEN = { includeHiddenElements: true };
const TIMEOUT = { zone: null, outcome: 'miss', timedOut: true };

async function openStats(...sessions) {
  const player = await launch(historyWith(sessions));
  await player.tap('go-stats');
  return player;
}

const aimed = (left, center, right) => [...kicks(7, left), ...kicks(8, center), ...kicks(9, right)];
const textOf = (node) => joinedText(node, ' ');
const option = (id) => ['spread-options', id];

describe('the filters', () => {
  const SESSIONS = [
    session(kicks(9, 12, 6), { daysAgo: 7 }),
    session(kicks(7, 20, 15, 'saved'), { daysAgo: 6 }),
    session(kicks(2, 3, 0), { daysAgo: 1, drillId: 'zones-four-corners' }),
    session([TIMEOUT], { pressure: true }),
  ];

  test('reach every section but the last shots, and the drill switch only the bars', async () => {
    const player = await openStats(...SESSIONS);
    await player.sees('stats-count', /^36$/);
    await player.sees('unzoned', /1 shot had no zone/);
    await player.counts('against-all', 0);
    await player.tap('period-7', ...option('free-only'));
    await player.sees('stats-count', /^24$/);
    await player.hears('bar-left', 'Left: 20 shots, 100% of attempts, 15 goals, 5 saved, 0 missed');
    await player.sees('keeper-verdict', /20 of your last 30 went left/);
    await player.tap('mode-pressure');
    await player.sees('spread-empty', /None of these shots has a zone/);
  });

  test('part keeper days from empty-goal days, and the word for a stopped shot follows', async () => {
    const player = await openStats(
      session(kicks(7, 4, 3, 'saved'), { daysAgo: 10 }),
      session(kicks(7, 6, 4, 'saved'), { keeper: false }),
    );
    await player.hears('bar-left', /7 goals, 3 saved or wrong zone, 0 missed$/);
    expect(screen.getByText('Saved or wrong zone')).toBeOnTheScreen();
    await player.tap('against-empty');
    await player.hears('bar-left', /4 goals, 2 wrong zone, 0 missed$/);
    expect(screen.getByText('Wrong zone')).toBeOnTheScreen();
    await player.tap('against-keeper');
    await player.hears('bar-left', /3 goals, 1 saved, 0 missed$/);
    await player.tap('period-7');
    await player.sees('stats-empty', /No shots match/);
    await player.tap('against-all');
    await player.sees('stats-count', /^6$/);
  });
});

test('a player who has only had an empty goal is told nothing about keepers', async () => {
  const shots = [...kicks(9, 15), ...kicks(7, 40, 10, 'saved')];
  const player = await openStats(session(shots, { keeper: false }));
  await player.sees('takeaway', /Low left costs you/);
  expect(textOf(player.find('page-body'))).not.toMatch(/keeper|saved/i);
  await player.tap('bar-left');
  expect(textOf(player.find('bar-detail'))).not.toMatch(/keeper|saved/i);
});

describe('direction and height', () => {
  test('every percent on a bar says what it is', async () => {
    const player = await openStats(session([...kicks(1, 12, 11), ...evenKicks(72, 50)]));
    await player.tap(...option('compare-worldCup'));
    await player.sees('band-high', /^High92% scored12 shots14% of shotsvs 23% of shots$/);
    await player.sees('band-left', /^43% of shotsvs 46% of shotsLeft\d+% scored36 shots\snatural/);
  });

  test('a comparison that cannot be made explains itself once it is tapped', async () => {
    const player = await openStats(session(kicks(7, 12)));
    await player.counts('obstacle', 0);
    await player.tap(...option('compare-pressure'));
    await player.sees('obstacle', /needs 10 pressure shots. It has 0/);
    await player.tap(...option('compare-before'));
    await player.sees('obstacle', /Pick 7 days or 30 days/);
  });

  const HIGH_COSTS = [1, 2, 3].flatMap((zone) => kicks(zone, 10, 2));

  test.each([
    [
      [...aimed(0, 15, 15), ...kicks(7, 50, 15)],
      /^Low left costs you: about 35 goals in these shots\. You may lean left: 30 of your last 30\.$/,
    ],
    [
      [...HIGH_COSTS, ...evenKicks(60, 54)],
      /^High shots cost you: you score 20% there and 90% lower down\. Misses are the main cause\.$/,
    ],
    [aimed(19, 0, 11), /^No side or height clearly costs you\.$/],
    [aimed(3, 0, 1), /^It is too soon to see a habit\.$/],
  ])('the takeaway is two sentences at most: case %#', async (shots, sentences) => {
    await (await openStats(session(shots))).sees('takeaway', sentences);
  });

  test('8 of 13 is one percent, and earlier shots are the player’s own', async () => {
    const player = await openStats(
      session(aimed(2, 4, 4), { daysAgo: 8 }),
      session([...kicks(4, 4), ...kicks(1, 4), ...aimed(0, 4, 1)]),
    );
    await player.tap('period-7', ...option('compare-before'));
    expect(textOf(player.find('page-body')).match(/6[12]%/g)).toEqual(['61%']);
    await player.tap('bar-left');
    await player.sees('bar-detail', /In the 7 days before, 20% of your shots went here/);
    expect(textOf(player.find('bar-detail'))).not.toMatch(/their/);
  });

  test('the native canvas holds each part of each bar, in proportion', async () => {
    const player = await openStats(session([...kicks(7, 8, 6, 'saved'), ...kicks(3, 4, 3)]));
    await player.wait(100);
    const bounds = player
      .find('spread-plot', 0, EVEN_IF_HIDDEN)
      .findAllByType('skPath')
      .map(({ props }) => props.path.getBounds())
      .filter(({ width, height }) => width * height > 0);
    const [columns, rows] = [bounds.slice(0, 4), bounds.slice(4)];
    const inShots = (lengths) =>
      lengths.map((length) => Math.round((6 * length) / Math.max(...lengths)));
    expect(inShots(columns.map(({ height }) => height))).toEqual([6, 3, 2, 1]);
    expect(inShots(rows.map(({ width }) => width))).toEqual([3, 6, 2, 1]);
  });
});

describe('a bar’s detail', () => {
  test('opens in a sheet over the page, and closes', async () => {
    const player = await openStats(session([...kicks(3, 10, 7), ...kicks(9, 10, 9)]));
    await player.tap('bar-right');
    await player.sees(
      'bar-detail',
      /^Right: 16 of 20 scored.*58% to 92%.*Top right7 of 10Mid rightno shots/,
    );
    await player.counts('bar-right', 0);
    await player.tap(['bar-detail', 'bar-close']);
    await player.counts('bar-detail', 0);
    await player.counts('bar-right', 1);
  });

  test('offers no drill for 0 of 1, for an empty bar or for 8 of 8', async () => {
    const player = await openStats(session([...kicks(3, 1, 0), ...kicks(4, 8)]));
    const reasons = {
      right: /too soon to pick a drill/,
      center: /no shots/,
      left: /No zone here is below your usual rate/,
    };
    for (const [band, reason] of Object.entries(reasons)) {
      await player.tap(`bar-${band}`);
      await player.sees('bar-detail', reason);
      await player.counts('bar-drill', 0);
      await player.tap('bar-close');
    }
  });

  test.each([
    ['saved', /Saves are the main cause\.Drill: Low left, with pace$/],
    ['miss', /Misses are the main cause\.Drill: Low left$/],
  ])('leads from the zone that is most short to its drill: %s', async (outcome, reason) => {
    const shots = [...kicks(1, 1, 0), ...kicks(7, 10, 7, outcome), ...kicks(9, 8)];
    const player = await openStats(session(shots));
    await player.tap('bar-left');
    await player.sees('bar-detail', reason);
    await player.tap('bar-drill');
    await player.counts('bar-detail', 0);
    await player.sees('drill-why', /7 of 10/);
  });

  test('gives the overused side the drill of its insight', async () => {
    const player = await openStats(session([...kicks(1, 19, 16), ...kicks(9, 11, 9)]));
    const insightDrill = textOf(player.find('keeper-drill'));
    await player.tap('bar-left');
    await player.sees('bar-detail', /You may go left too often: 19 of your last 30/);
    expect(textOf(player.find('bar-drill'))).toBe(insightDrill);
  });
});

test.each([
  [[...kicks(4, 5), ...kicks(6, 1, 0)], /^It is too soon to compare zones\.$/],
  [
    [...kicks(2, 3), ...kicks(3, 6, 2), ...kicks(6, 1, 0), ...kicks(7, 8, 7)],
    /^Best: low left. Weakest: top right.$/,
  ],
])('the heatmap names only zones with enough shots: case %#', async (shots, line) => {
  await (await openStats(session(shots))).sees('zone-ranking', line);
});

describe('the trend', () => {
  const SESSIONS = [
    session(kicks(7, 4, 1), { daysAgo: 6 }),
    session(kicks(8, 22, 18), { daysAgo: 2 }),
    session(kicks(9, 5, 3)),
  ];
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

  test('opens on the latest day, steps aloud, and leads to that day in History', async () => {
    const player = await openStats(...SESSIONS);
    await player.sees('trend-day', /^Wed 6 Jan: 60%3 of 5 scored/);
    await player.sees('trend-average', /^Five-day average: 71%$/);
    await player.findsEnabled('trend-next', false);
    await player.tap('trend-previous', 'trend-previous');
    await player.sees('trend-day', /^Thu 31 Dec: 25%1 of 4 scored/);
    expect(announce).toHaveBeenLastCalledWith('Thu 31 Dec: 25%. 1 of 4 scored.', { queue: true });
    await player.findsEnabled('trend-previous', false);
    await player.tap('trend-day');
    await player.sees('session-row', /1 of 4|4 shots/);
  });

  test('keeps six months in detail beside shots dated 1970 and 2099', async () => {
    const months = Array.from({ length: 52 }, (_, index) =>
      session(kicks(7, 2, 1), { daysAgo: Math.round((51 - index) * 3.5) }),
    );
    const player = await openStats(
      session(kicks(1, 1), { daysAgo: 20_820 }),
      ...months,
      session(kicks(1, 1), { daysAgo: -26_400 }),
    );
    await player.sees('trend-note', /^2 days are too far from the rest to draw/);
    await player.sees('trend-day', /^Wed 6 Jan: 50%1 of 2 scored/);
    await player.tap('trend-previous');
    await player.sees('trend-day', /^Sat 2 Jan: 50%/);
    await player.tap('trend-next', 'trend-next');
    await player.sees('trend-day', /2099: 100%1 of 1 scored/);
  });

  test('groups a long span, says so, and still gives dates and numbers', async () => {
    const days = Array.from({ length: 70 }, (_, index) => 69 - index);
    const player = await openStats(...days.map((daysAgo) => session(kicks(7, 4, 3), { daysAgo })));
    await player.sees('trend-dot', /Each dot is a week/);
    await player.sees('trend-day', /^4 Jan to 6 Jan: 75%9 of 12 scored/);
  });
});
