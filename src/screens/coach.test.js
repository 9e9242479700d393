import { evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';

const launchWith = (...sessions) => launch(historyWith(sessions));
const drillFor = (subjectId, drillId, shots, more) => session(shots, { subjectId, drillId, ...more });
const timeouts = (count) => kicks(null, count, 0).map((kick) => ({ ...kick, timedOut: true }));

const LEFT_HABIT = session([...kicks(9, 5), ...kicks(7, 25)], { daysAgo: 3 });
const WEAK_TOP_RIGHT = session([...kicks(3, 30, 12), ...evenKicks(60, 52)], { daysAgo: 30 });

describe('an insight', () => {
  test('20 of 25 to the left is predictable, and links to a drill that says why', async () => {
    const player = await launchWith(session([...kicks(7, 20), ...kicks(9, 5)], { open: true }));
    await player.sees('home-insight-predictable-left', /You keep going left20 of your last 25/);
    await player.tap('go-insights');
    await player.sees('insight-predictable-left', /Early sign.*20 of your last 25 shots went left/);
    await player.tap(['insight-predictable-left', 'do-drill']);
    await player.sees('drill-why', /20 of your last 25 shots went left.*This drill trains the right/);
  });

  test('0 of 6 in zone 5, at 60% overall, names zone 5', async () => {
    const player = await launchWith(session([...kicks(5, 6, 0), ...evenKicks(24, 18)]));
    await player.tap('go-insights');
    await player.sees('insight-weak_zone-5', /Weak zone: 5, mid center.*0 of 6.*0%Overall60%/);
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
    await player.sees('recommended', /for your goal: Accuracy/);
    await player.tap('go-insights');
    await player.sees('insight-weak_zone-3', /Better lately.*8 of 10.*14 of 40/);
  });

  test.each([
    [/Timeouts pull down your pressure score/, [...evenKicks(12, 11), ...timeouts(8)], true],
    [/Keeper days pull down your pressure score/, evenKicks(20, 12), false],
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
    await player.sees('insight-weak_zone-4', /hitting the wrong zone/);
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

  test('is news on the summary when it comes, and when it goes', async () => {
    const player = await launchWith(session(kicks(7, 19), { daysAgo: 1 }));
    await player.tap('go-free', 'zone-7', 'outcome-goal', 'end');
    await player.sees('appeared-predictable-left', /20 of your last 20/);
    await player.tap('done', 'go-free');
    for (let shot = 0; shot < 12; shot += 1) await player.tap('zone-9', 'outcome-goal');
    await player.tap('end');
    await player.sees('gone-predictable-left', /no longer stands out/);
  });
});

describe('Working on', () => {
  const awayFromLeft = drillFor('predictable-left', 'unreadable-left', kicks(9, 12), { daysAgo: 2 });

  test('outlives the flag, and says that a habit has not changed', async () => {
    const player = await launchWith(LEFT_HABIT, awayFromLeft, session(kicks(7, 18)));
    await player.tap('go-insights');
    await player.counts('insight-predictable-left', 0);
    await player.counts('insights-empty', 0);
    await player.sees('working-predictable-left', /25 of 30 leftSince18 of 18 left.*has not changed/);
  });

  test('"Check it" starts the free session that it asks for', async () => {
    const player = await launchWith(LEFT_HABIT, awayFromLeft);
    await player.tap('go-insights');
    await player.sees('verdict', '18 more free shots will tell.');
    await player.tap('next-step', 'zone-9', 'outcome-goal', 'end');
    await player.sees('working-predictable-left', /Since0 of 1 left.*17 more free shots/);
  });

  test('a zone that fell with everything else has not recovered', async () => {
    const fallen = [...kicks(3, 18, 3), ...evenKicks(150, 30)];
    const player = await launchWith(WEAK_TOP_RIGHT, drillFor('weak_zone-3', 'weak-top-right', fallen));
    await player.tap('go-insights');
    await player.counts('insight-weak_zone-3', 0);
    await player.sees('working-weak_zone-3', /Before12 of 30Since3 of 18This looks worse/);
  });

  test('a gain beyond luck is Better, and its card can be closed for good', async () => {
    const drill = drillFor('weak_zone-3', 'weak-top-right', kicks(3, 18, 15));
    const player = await launchWith(WEAK_TOP_RIGHT, drill);
    await player.tap('go-insights');
    await player.sees('verdict', /^Better\./);
    await player.tap('next-step');
    await player.restart();
    await player.tap('go-insights');
    await player.counts('working-weak_zone-3', 0);
  });
});

describe('Your penalty', () => {
  const TAKER = [...kicks(9, 10, 7), ...kicks(7, 22, 20), ...kicks(5, 8, 5)];

  test('names two choices and a rate, on Home too', async () => {
    const player = await launchWith(session(TAKER));
    await player.sees('home-penalty', 'Your penalty: low left20 of 22 scored · then low right');
    await player.tap('home-penalty');
    await player.sees(
      'your-penalty',
      /Against a keeper, last 8 weeks.*Low left20 of 22 scoredThen low right7 of 10 scoredExpect about 9 in 10/,
    );
  });

  test('says how many more shots it needs', async () => {
    const player = await launchWith(session(kicks(7, 8)));
    await player.counts('home-penalty', 0);
    await player.tap('go-insights');
    await player.sees('your-penalty', /Take 12 more shots against a keeper/);
  });

  test('promises no rate at an empty goal', async () => {
    const player = await launchWith(session(TAKER, { keeper: false }));
    await player.tap('go-insights');
    await player.sees('your-penalty', /^(?!.* in 10).*At an empty goal.*Low left/);
  });

  test('owns up to a second choice that is a weak zone', async () => {
    const player = await launchWith(session([...kicks(9, 10, 3), ...kicks(7, 22, 20)]));
    await player.tap('go-insights');
    await player.sees('your-penalty', /Low right is also one of your weak zones/);
  });

  test('"Rehearse it" calls both choices under the countdown', async () => {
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
  test('from the list says why, with its kit, the safety line and its last score', async () => {
    const player = await launchWith(session(evenKicks(18, 11), { drillId: 'zones-round-the-goal' }));
    await player.tap('go-drills');
    await player.sees('drill-row-zones-round-the-goal', /18 shots · Last time 11 of 18/);
    await player.tap('drill-row-zones-round-the-goal');
    await player.sees('drill-why', /each of the nine zones two kicks.*your training goal: Accuracy/);
    await player.sees('drill-facts', /Last time 11 of 18/);
    await player.sees('drill-instructions', /No kit needed.*Warm up first\. Never climb/);
  });

  test('from the list counts for the live insight whose drill it is', async () => {
    const player = await launchWith(WEAK_TOP_RIGHT);
    await player.tap('go-drills', 'drill-row-weak-top-right');
    await player.sees('drill-why', /12 of 30 at top right/);
    await player.tap('drill-start', 'outcome-goal', 'end');
    await player.sees('working-weak_zone-3', /1 of 1 this sessionBefore12 of 30Since1 of 1/);
  });

  test('from a bar in Stats says why from that bar, and is followed up', async () => {
    const player = await launchWith(session([...kicks(4, 5), ...kicks(6, 3, 1)]));
    await player.tap('go-stats', 'bar-right', 'bar-drill');
    await player.sees('drill-why', /in Stats, you scored 1 of 3 at mid right/);
    await player.tap('drill-start', 'outcome-goal', 'end');
    await player.sees('working-weak_zone-6', /Before1 of 3Since1 of 1/);
  });

  test('opens its lesson, whose "Try this" opens a drill', async () => {
    const player = await launchWith();
    await player.tap('go-drill', 'drill-lesson', 'lesson-drill');
    await player.sees('drill-why', /This drill slows your kick down/);
  });
});
