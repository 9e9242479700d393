import { evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';

/** A session of 20 shots every other day up to today, with these goals. */
const launchScoring = (...goals) =>
  launch(
    historyWith(
      goals.map((scored, index) =>
        session(evenKicks(20, scored), { daysAgo: 2 * (goals.length - 1 - index) }),
      ),
    ),
  );

test.each([
  [[8, 8], /^Am I getting better\?4 more training days will tell\.$/],
  [[8, 8, 8, 9, 9, 9], /^No clear change yet.*40%.*45%$/],
])('Home is silent about the progress of %j', async (goals, words) => {
  const player = await launchScoring(...goals);
  await player.counts('home-progress', 0);
  await player.tap('go-insights');
  await player.sees('progress', words);
});

test.each([
  ['You are scoring more', 14],
  ['Up overall, despite this week', 18],
])('Home and Insights both say "%s", with the same percents', async (headline, weekBefore) => {
  const player = await launchScoring(4, 4, 4, ...Array(3).fill(weekBefore), 14, 14, 14, 14);
  await player.sees('home-progress', new RegExp(`${headline}20% to 70% against a keeper`));
  await player.tap('home-progress');
  await player.sees('progress', new RegExp(`^${headline}Against a keeper.*20%2 Jan – 6 Jan70%$`));
});

test('Milestones opens with the records', async () => {
  const player = await launch(
    historyWith([
      session(kicks(7, 12, 8), { daysAgo: 2, drillId: 'accuracy-along-the-ground' }),
      session(evenKicks(10, 5), { keeper: false }),
    ]),
  );
  await player.tap('go-milestones');
  await player.sees('record-run', /Goals in a row4 Jan 20278$/);
  await player.sees('record-keeper', /8 of 12 · 4 Jan 202767%$/);
  await player.sees('record-empty', /5 of 10 · 6 Jan 202750%$/);
  await player.sees('record-stars', /Drill stars2$/);
});
