import { fireEvent, screen, within } from '@testing-library/react-native';

import { NEW_PLAYER } from '../../test/acceptance';
import { contentOf } from '../../test/adapters';
import { evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';
import { expectWriteFailures } from '../../test/quietConsole';

expectWriteFailures();

const WEAK_AND_PREDICTABLE = historyWith([session([...kicks(3, 6, 1, 'saved'), ...kicks(7, 24)])]);

test('onboarding takes a target as people type it, and says what is wrong with a bad one', async () => {
  const player = await launch();
  await player.tap('choice-both', 'next', 'choice-advanced', 'next', 'choice-placement', 'next');
  for (const bad of ['', '4', '201', '12.5', 'ten']) {
    await player.type('daily-target', bad);
    await player.sees('field-error', /whole number from 5 to 200/);
    await player.findsEnabled('finish', false);
  }
  await player.type('daily-target', ' 030 ');
  await player.tap('finish');
  await player.sees('today', /of 30/);
  await player.sees('recommended', /Drive it high.*Power placement/);
});

test('Settings changes the profile, the target and the timer', async () => {
  const player = await launch(NEW_PLAYER);
  await player.tap(
    'go-settings',
    'setting-level',
    'choice-advanced',
    'confirm',
    'setting-pressureSeconds',
  );
  await player.type('pressure-seconds', '16');
  await player.sees('field-error', /from 3 to 15/);
  await player.findsEnabled('confirm', false);
  await player.type('pressure-seconds', '12');
  await player.tap('confirm', 'setting-dailyTarget');
  await player.type('daily-target', '45');
  await player.tap('confirm', 'analytics');
  await player.restart();
  await player.sees('today', /of 45/);
  await player.sees('recommended', /^Side netting/);
  await player.tap('go-pressure', 'zone-1', 'ready');
  await player.sees('countdown', /^12$/);
  await player.tap('outcome-goal');
  expect(player.events).toEqual([['milestone_unlocked', { unlocked: 1 }]]);
});

test.each([
  ['starting a session', [], 'go-free'],
  ['editing a shot', ['go-history', 'session-row', 'shot-row', 'outcome-miss'], 'confirm'],
  ['deleting a shot', ['go-history', 'session-row', 'shot-row'], 'shot-delete'],
  ['deleting a session', ['go-history', 'session-row', 'session-delete'], 'confirm'],
  ['marking a lesson', ['go-lessons', 'lesson-the-run-up'], 'mark-read'],
  ['a setting', ['go-settings', 'setting-foot', 'choice-left'], 'confirm'],
])(
  'a failed write while %s says so, changes nothing and stays put',
  async (_name, path, action) => {
    const player = await launch(WEAK_AND_PREDICTABLE);
    await player.tap(...path);
    const before = contentOf(player.storage);
    player.storage.failing = true;
    await player.tap(action);
    expect(screen.getByTestId('toast', { includeHiddenElements: true })).toHaveTextContent(
      /Couldn't save that change/,
    );
    await player.findsEnabled(action, true);
    expect(contentOf(player.storage)).toEqual(before);
  },
);

test('the open session can be deleted, and a finished one goes with its last shot', async () => {
  const player = await launch(
    historyWith([session(kicks(1, 1), { daysAgo: 1 }), session(kicks(7, 2), { open: true })]),
  );
  await player.tap('go-history', 'session-row', 'session-delete', 'confirm');
  await player.tap('session-row', 'shot-row', 'shot-delete', 'back');
  await player.counts('session-row', 0);
  await player.tap('back');
  await player.counts('go-resume', 0);
});

test('a lesson is marked as read in its list', async () => {
  const player = await launch(NEW_PLAYER);
  await player.tap('go-lessons', 'lesson-the-run-up', 'mark-read', 'back');
  await player.sees('lesson-the-run-up', /Read · 2 min/);
  await player.tap('back', 'go-milestones');
  await player.sees('milestone-all_lessons', /1 of 12/);
});

test('a hidden insight leaves Home and the recommendation, and can come back', async () => {
  const player = await launch(WEAK_AND_PREDICTABLE);
  await player.sees('recommended', /^Top right.*1 of 6 in zone 3/);
  async function toggle() {
    await player.tap('go-insights', ['insight-weak_zone-3', 'more'], 'toggle-hidden', 'back');
  }
  await toggle();
  await player.counts('home-insight-weak_zone-3', 0);
  await player.sees('recommended', /^Open up the right.*24 of your last 30 went left/);
  await toggle();
  await player.counts('home-insight-weak_zone-3', 1);
});

test('a drill reached from an insight says why, and offers a lesson and another drill', async () => {
  const player = await launch(WEAK_AND_PREDICTABLE);
  await player.tap('home-insight-weak_zone-3');
  await player.sees('drill-why', /1 of 6 in zone 3, against 83% overall/);
  await player.sees('drill-lesson', /Putting it out of reach/);
  await player.tap('drill-another');
  expect(screen.getByRole('heading', { name: 'Four corners' })).toBeOnTheScreen();
  await player.tap('drill-start', 'outcome-goal', 'outcome-goal', 'end');
  await player.sees(
    'purpose',
    /Zone 3 today: 1 of 1.*17% \(1\/6\).*29% \(2\/7\).*Still flagged\. 17 more shots/,
  );
});

test('quiet detectors say what they found or still need', async () => {
  const player = await launch(
    historyWith([session(evenKicks(12, 12)), session(evenKicks(6, 5), { pressure: true })]),
  );
  await player.tap('go-insights');
  await player.sees('watching-predictable', /2 more shots needed/);
  await player.sees('watching-pressure_drop', /4 more pressure shots needed/);
  await player.sees('watching-declining_form', /10 shots short/);
  await player.sees(
    'watching-weak_zone',
    /No weak zone: the lowest is low left, 83% against 94% overall/,
  );
});

describe('Stats', () => {
  const HISTORY = historyWith([
    session(kicks(9, 12, 6), { daysAgo: 7 }),
    session(kicks(7, 20, 15, 'saved'), { daysAgo: 6 }),
    session(kicks(2, 3, 0), { drillId: 'weak-top-center' }),
    session([{ zone: null, outcome: 'miss', timedOut: true }], { pressure: true }),
  ]);

  test('follows its filters and the drill switch', async () => {
    const player = await launch(HISTORY);
    await player.tap('go-stats');
    await player.sees('stats-count', /^36$/);
    await player.sees('unzoned', /1 shot had no zone/);
    await player.hears('period-all', 'Period: All, selected');
    await player.tap('period-7', 'free-only');
    await player.sees('stats-count', /^24$/);
    await player.hears('bar-left', 'Left: 20 shots, 100% of attempts, 15 goals, 5 saved, 0 missed');
    await player.sees('keeper-verdict', /20 of your last 30 \(67%\)\. That is over the 60% limit/);
    await player.tap('mode-pressure');
    await player.sees('spread-empty', /None of these shots has a zone/);
  });

  test('a bar gives its detail, a comparison and a drill', async () => {
    const player = await launch(HISTORY);
    await player.tap('go-stats', 'bar-center');
    await player.sees('bar-detail', /0 of 3 scoredToo few to judge.*Do drill: Top center/);
    await player.findsEnabled('compare-before', false);
    await player.tap('period-7', 'compare-before', 'bar-left');
    await player.sees('takeaway', /You lean left: 20 of 23 shots/);
    await player.sees(
      'bar-detail',
      /likely 53–89%.*saves \(5\).*The 7 days before: your share is 87 points above their 0%/,
    );
    await player.tap('bar-drill');
    await player.sees('drill-why', /went left/);
  });

  test('the native chart builds a path for each part of each bar', async () => {
    const player = await launch(HISTORY);
    await player.tap('go-stats');
    const plot = screen.getByTestId('direction-plot', { includeHiddenElements: true });
    const [measured] = plot.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
    fireEvent(measured, 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
    await player.wait(500);
    const heights = within(plot)
      .UNSAFE_getAllByType('skPath')
      .map(({ props }) => Math.round(props.path.value.getBounds().height));
    expect(heights.filter(Boolean)).toEqual([113, 45, 38, 23, 45]);
  });
});
