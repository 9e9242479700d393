import { screen } from '@testing-library/react-native';

import { seed } from '../../scripts/seeding';
import { NEW_PLAYER } from '../../test/acceptance';
import { contentOf, intercepted, memoryStorage } from '../../test/adapters';
import { historyWith, kicks, session } from '../../test/histories';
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
  await player.sees('recommended', /^Drive it high/);
});

test('Settings changes the profile, the target and the timer', async () => {
  const track = jest.fn();
  const player = await launch(NEW_PLAYER, { track });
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
  await player.tap('outcome-goal', 'back');
  expect(track.mock.calls).toEqual([['milestone_unlocked', { unlocked: 1 }]]);
});

test.each([
  ['starting a session', [], 'go-free'],
  ['editing a shot', ['go-history', 'session-row', 'shot-row', 'outcome-miss'], 'confirm'],
  ['deleting a shot', ['go-history', 'session-row', 'shot-row'], 'shot-delete'],
  ['deleting a session', ['go-history', 'session-row', 'session-delete'], 'confirm'],
  ['moving a session', ['go-history', 'session-row', 'session-move', 'day-2027-01-02'], 'confirm'],
  ['changing the keeper', ['go-history', 'session-row'], 'keeper-off'],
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

describe('on slow storage', () => {
  test.each([
    ['deleting a session', ['go-history', 'session-row', 'session-delete']],
    ['erasing everything', ['go-settings', 'reset']],
  ])('%s is busy, with no Cancel', async (_name, path) => {
    let release;
    const hang = new Promise((resolve) => (release = resolve));
    const storage = intercepted(
      memoryStorage(await seed(WEAK_AND_PREDICTABLE)),
      async ({ method }, perform) => {
        if (method === 'setItem') await hang;
        return perform();
      },
    );
    const player = await launch(null, { storage });
    await player.tap(...path);
    if (path.includes('reset')) await player.type('reset-input', 'RESET');
    await player.tap('confirm');
    await player.findsEnabled('cancel', false);
    await player.findsEnabled('confirm', false);
    expect(player.find('busy', 0, { includeHiddenElements: true })).toBeTruthy();
    release();
    await player.wait(700);
    await player.counts('cancel', 0);
    expect(screen.queryByTestId('busy', { includeHiddenElements: true })).toBeNull();
  });
});

test('with analytics on, a finished session is posted, so that check 11 can fail', async () => {
  const player = await launch(historyWith([session(kicks(7, 4, 3), { open: true })]));
  const expectNoRequests = await player.goOffline();
  await player.tap('go-settings', 'analytics', 'back', 'home-end');
  await player.sees('summary-accuracy', /^75%$/);
  expect(expectNoRequests).toThrow();
  const posted = global.fetch.mock.calls.map(([, { body }]) => JSON.parse(body));
  expect(posted).toEqual([{ name: 'session_finished', props: { shots: 4, goals: 3 } }]);
});

test('a lesson is marked as read in its list', async () => {
  const player = await launch(NEW_PLAYER);
  await player.tap('go-lessons', 'lesson-the-run-up', 'mark-read', 'back');
  await player.sees('lesson-the-run-up', /Read · 2 min/);
  await player.tap('back', 'go-milestones');
  await player.sees('milestone-all_lessons', /1 of 13/);
});

describe('Home', () => {
  const trainedOn = (...daysAgo) =>
    historyWith(daysAgo.map((ago) => session(kicks(7, 1), { daysAgo: ago })));

  test.each([
    [[], 0, /0-week streak.*3 more days start one$/],
    [[9, 7, 5, 2, 0], 2, /1-week streak.*1 more day keeps it going$/],
    [[2, 1, 0], 3, /1-week streak.*3 days: this week counts$/],
  ])('after training %j days ago shows %i days this week', async (daysAgo, days, words) => {
    const player = await launch(trainedOn(...daysAgo));
    expect(screen.queryAllByTestId('trained-day', { includeHiddenElements: true })).toHaveLength(
      days,
    );
    await player.sees('streak', words);
  });

  test('does not ask for more days than the week has left', async () => {
    const player = await launch(trainedOn(9, 7, 5));
    jest.setSystemTime(Date.parse('2027-01-09T12:00:00Z'));
    await player.setAppState('active');
    await player.sees('streak', /1-week streak.*3 days next week start another$/);
  });

  test('gives the day of a session left open, and can end it', async () => {
    const player = await launch(historyWith([session(kicks(7, 2), { daysAgo: 2, open: true })]));
    await player.sees('open-session', /Still open from Mon 4 Jan · 2 shots/);
    await player.tap('home-end');
    await player.sees('summary-about', /^Free session · with a keeper · Mon 4 Jan$/);
    await player.tap('done');
    await player.counts('go-resume', 0);
  });
});

test('a deletion whose Undo fails offers it again', async () => {
  const player = await launch(historyWith([session(kicks(7, 3))]));
  await player.tap('go-history', 'session-row', 'session-delete', 'confirm');
  await player.wait(6000);
  player.storage.failing = true;
  await player.tap('toast-undo');
  await player.wait(6000);
  await player.sees('toast', /^Couldn't save that change/);
  player.storage.failing = false;
  await player.tap('toast-undo');
  await player.sees('session-row', /3 of 3/);
});

test('an unlock on Home is announced for long enough to read, and on the summary too', async () => {
  const player = await launch(NEW_PLAYER);
  await player.tap('go-free', 'zone-7', 'outcome-goal', 'back', 'go-stats');
  await player.wait(5000);
  await player.sees('toast', /^Milestone unlocked: First shot$/);
  await player.wait(3000);
  await player.counts('toast', 0);
  await player.tap('back', 'home-end');
  await player.counts('new-first_shot', 1);
});

test('a note that cannot be stored keeps what was typed', async () => {
  const player = await launch(historyWith([session(kicks(7, 3))]));
  await player.tap('go-history', 'session-row', 'note');
  await player.type('note-input', 'Cup match');
  player.storage.failing = true;
  await player.tap('confirm');
  expect(player.find('note-input').props.value).toBe('Cup match');
  player.storage.failing = false;
  await player.tap('confirm');
  await player.sees('note', /Cup match/);
});
