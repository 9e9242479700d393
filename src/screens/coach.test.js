import { screen } from '@testing-library/react-native';

import { evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';
import { TRAINED } from '../../test/tours';

const launchWith = (...sessions) => launch(historyWith(sessions));
const drillFor = (subjectId, drillId, shots, more) =>
  session(shots, { subjectId, drillId, ...more });
const timeouts = (count) => kicks(null, count, 0).map((kick) => ({ ...kick, timedOut: true }));

const LEFT_HABIT = session([...kicks(9, 5), ...kicks(7, 25)], { daysAgo: 3 });
const WEAK_TOP_RIGHT = session([...kicks(3, 30, 12), ...evenKicks(60, 52)], { daysAgo: 30 });

describe('an insight', () => {
  test('20 of 25 to the left is predictable, and links to a drill that says why', async () => {
    const player = await launchWith(session([...kicks(7, 20), ...kicks(9, 5)], { open: true }));
    await player.sees(
      'home-insight-predictable-left',
      /You may go left too often20 of your last 25/,
    );
    await player.tap('go-insights');
    await player.sees('insight-predictable-left', /Early sign.*20 of your last 25 went left/);
    await player.tap(['insight-predictable-left', 'do-drill']);
    await player.sees('drill-why', /20 of your last 25 went left.*This drill trains the right/);
  });

  test('0 of 6 in zone 5, at 60% overall, names zone 5', async () => {
    const player = await launchWith(session([...kicks(5, 6, 0), ...evenKicks(24, 18)]));
    await player.tap('go-insights');
    await player.sees(
      'insight-weak_zone-5',
      /^Zone 5, mid center, may need work.*0 of 6 scored \(0%\), against 60% overall/,
    );
  });

  test('five goals in zone 4 and a miss in zone 6 find no fault with zone 4', async () => {
    const player = await launchWith(session([...kicks(4, 5), ...kicks(6, 1, 0)]));
    await player.tap('go-insights');
    await player.counts('insights-empty', 1);
    await player.sees('page-body', /^(?!.*(lowest|mid left|zone 4))/i);
  });

  test('a mended zone is Better lately, off Home and out of the recommendation', async () => {
    const player = await launchWith(
      session([...kicks(3, 30, 6), ...evenKicks(60, 48)], { daysAgo: 70 }),
      session([...kicks(3, 10, 8), ...evenKicks(30, 24)]),
    );
    await player.counts('home-insight-weak_zone-3', 0);
    await player.sees('recommended', /for your goal/);
    await player.tap('go-insights');
    await player.sees('insight-weak_zone-3', /Better lately.*Lately 8 of 10, up from 6 of 30/);
  });

  test.each([
    [/Timeouts may pull down your pressure score/, [...evenKicks(12, 11), ...timeouts(8)], true],
    [/Keeper days may pull down your pressure score/, evenKicks(20, 12), false],
  ])('its headline gives another cause: %s', async (headline, underPressure, keeper) => {
    const player = await launchWith(
      session(evenKicks(30, 27), { daysAgo: 1, keeper }),
      session(underPressure, { pressure: true }),
    );
    await player.sees('home-insight-pressure_drop', headline);
    await player.tap('go-insights');
    await player.sees('insight-pressure_drop', headline);
  });

  test('wrong-zone shots never lead to advice about keepers', async () => {
    const shots = [...kicks(4, 8, 1, 'saved'), ...evenKicks(30, 27)];
    const player = await launchWith(session(shots, { keeper: false }));
    const saysNothingOfKeepers = /^(?!.*(keeper|save))/is;
    await player.tap('go-insights');
    await player.sees('insight-weak_zone-4', /Score 4 of 6 to pass/);
    await player.sees('page-body', saysNothingOfKeepers);
    await player.tap('do-drill');
    await player.sees('page-body', saysNothingOfKeepers);
  });

  test('can be hidden from Home and restored', async () => {
    const player = await launchWith(WEAK_TOP_RIGHT);
    await player.tap('go-insights', 'more', 'toggle-hidden', 'back');
    await player.counts('home-insight-weak_zone-3', 0);
    await player.tap('go-insights', 'more', 'toggle-hidden', 'back');
    await player.counts('home-insight-weak_zone-3', 1);
  });

  test('is news on the summary when it comes, one at most', async () => {
    const player = await launchWith(session([...kicks(3, 4, 0), ...kicks(7, 15)], { daysAgo: 1 }));
    await player.tap('go-free', 'zone-3', 'outcome-miss', 'end');
    expect(screen.getAllByTestId(/^appeared-/)).toHaveLength(1);
    await player.tap('done');
    expect(screen.getAllByTestId(/^home-insight-/)).toHaveLength(2);
  });
});

describe('Working on', () => {
  const awayFromLeft = drillFor('predictable-left', 'unreadable-left', kicks(9, 12), {
    daysAgo: 2,
  });

  test('outlives the flag, in words that fit its numbers', async () => {
    const player = await launchWith(LEFT_HABIT, awayFromLeft, session(kicks(7, 18)));
    await player.tap('go-insights');
    await player.counts('insight-predictable-left', 0);
    await player.counts('insights-empty', 0);
    await player.sees(
      'working-predictable-left',
      /25 of 30 leftSince18 of 18 leftNo clear change yet, though you go there more/,
    );
  });

  test('"Check it" starts the free session that it asks for', async () => {
    const player = await launchWith(LEFT_HABIT, awayFromLeft);
    await player.tap('go-insights');
    await player.sees('working-predictable-left', '18 more free shots will tell.');
    await player.tap('next-step', 'zone-9', 'outcome-goal', 'end');
    await player.sees('working-predictable-left', /Since0 of 1 left.*17 more free shots/);
  });

  test('a zone that fell with everything else has not recovered', async () => {
    const fallen = [...kicks(3, 18, 3), ...evenKicks(150, 30)];
    const player = await launchWith(
      WEAK_TOP_RIGHT,
      drillFor('weak_zone-3', 'weak-top-right', fallen),
    );
    await player.tap('go-insights');
    await player.counts('insight-weak_zone-3', 0);
    await player.sees(
      'working-weak_zone-3',
      /Before12 of 30Since3 of 18Lower, but no clear change/,
    );
  });

  test('a gain beyond luck is Better, and its card can be closed for good', async () => {
    const drill = drillFor('weak_zone-3', 'weak-top-right', kicks(3, 18, 15));
    const player = await launchWith(WEAK_TOP_RIGHT, drill);
    await player.tap('go-insights');
    await player.sees('working-weak_zone-3', /15 of 18Better: you score more/);
    await player.tap('next-step');
    await player.restart();
    await player.tap('go-insights');
    await player.counts('working-weak_zone-3', 0);
  });
});

test('past four cards, those only being worked on fold into a row', async () => {
  const player = await launch(TRAINED);
  await player.tap('go-insights');
  await player.counts('working-weak_zone-9', 0);
  await player.tap('more-working-on');
  await player.counts('working-weak_zone-9', 1);
});

describe('Your penalty', () => {
  const TAKER = [...kicks(9, 10, 7), ...kicks(7, 22, 20), ...kicks(5, 8, 5, 'saved')];

  test('names two choices and a rate, on Home too', async () => {
    const player = await launchWith(session(TAKER));
    await player.sees('home-penalty', 'Your penalty: low leftThen low right');
    await player.tap('home-penalty');
    await player.sees(
      'your-penalty',
      /Low left20 of 22 scoredThen low right7 of 10 scoredIn training with a keeper, about 9 in 10/,
    );
  });

  test('says how many more shots it needs', async () => {
    const player = await launchWith(session(kicks(7, 8)));
    await player.counts('home-penalty', 0);
    await player.tap('go-insights');
    await player.sees('your-penalty', /Take 12 more shots/);
  });

  test('promises no rate at an empty goal', async () => {
    const player = await launchWith(session(TAKER, { keeper: false }));
    await player.tap('go-insights');
    await player.sees('your-penalty', /^(?!.* in 10).*Low left.*at an empty goal/);
  });

  test('with a weak zone on the other side, says which side to build', async () => {
    const player = await launchWith(session([...kicks(9, 10, 3), ...kicks(7, 22, 20)]));
    await player.tap('go-insights');
    await player.sees('your-penalty', /build one on the right/);
  });

  test('"Rehearse" calls both choices under the countdown', async () => {
    const player = await launchWith(session(TAKER));
    await player.tap('go-insights', 'rehearse');
    for (const zone of [9, 7, 7, 9, 7, 9, 9, 9, 7, 7]) {
      await player.sees('drill-hint', new RegExp(`^\\D*${zone}`));
      await player.tap('ready', 'outcome-goal');
    }
    await player.counts('drill-finish', 1);
  });
});

describe('a drill', () => {
  const HALF_A_DRILL = Array(9).fill('outcome-goal');

  test('from the list says why, with its cones, the safety line and its best', async () => {
    const player = await launchWith(session(evenKicks(15, 11), { drillId: 'zones-skittles' }));
    await player.tap('go-drills');
    await player.sees('drill-row-zones-skittles', /15 shots · best 11/);
    await player.tap('drill-row-zones-skittles');
    await player.sees('drill-why', /sharpens your low kicks/);
    await player.sees('drill-best', /11 of 15/);
    await player.sees('drill-facts', /3 cones or shoes/);
    await player.tap('drill-safety');
    await player.sees('page-body', /^Warming up/);
  });

  test('from the list counts for the live insight whose drill it is', async () => {
    const player = await launchWith(WEAK_TOP_RIGHT);
    await player.tap('go-drills', 'drill-row-weak-top-right');
    await player.sees('drill-why', /12 of 30 at top right/);
    await player.tap('drill-start', ...HALF_A_DRILL, 'end');
    await player.sees('working-weak_zone-3', /Before 12 of 30 · Since 3 of 3/);
  });

  test('from a bar in Stats says why from that bar, and is followed up', async () => {
    const player = await launchWith(session([...kicks(4, 5), ...kicks(6, 5, 4)]));
    await player.tap('go-stats', 'bar-right', 'bar-drill');
    await player.sees('drill-why', /In that chart, you score 4 of 5 at mid right/);
    await player.tap('drill-start', ...HALF_A_DRILL, 'end');
    await player.sees('working-weak_zone-6', /Before4 of 5Since3 of 3/);
  });

  test('opens its lesson, whose "Try this" opens a drill', async () => {
    const player = await launchWith();
    await player.tap('go-drill', 'drill-lesson', 'lesson-drill');
    await player.sees('drill-why', /This drill slows your kick down/);
  });
});
