import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, KeyboardAvoidingView, Platform } from 'react-native';

import { seed } from '../../scripts/seeding';
import { NEW_PLAYER } from '../../test/acceptance';
import { intercepted, memoryStorage, slowStorage } from '../../test/adapters';
import { NOW, evenKicks, historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';
import * as parts from '../screens/parts/TrainingCalendar';

const NOTCHED = { top: 59, bottom: 34, left: 0, right: 0 };
const { useSafeAreaInsets } = jest.requireMock('react-native-safe-area-context');
const usualInsets = useSafeAreaInsets.getMockImplementation();
afterEach(() => useSafeAreaInsets.mockImplementation(usualInsets));

const TRAINED_TODAY = historyWith([session(evenKicks(300, 200))]);

afterEach(() => jest.restoreAllMocks());

describe('the day', () => {
  test('turns at midnight while the app is open', async () => {
    const player = await launch(TRAINED_TODAY);
    jest.setSystemTime(Date.parse('2027-01-06T23:58:00Z'));
    await player.wait(119_000);
    await player.sees('today', /Goal met/);
    await player.wait(2000);
    await player.sees('today', /^0of 20/);
    await player.sees('streak', /0-week streak.*2 more days start one/);
  });

  test('turns on returning to the foreground', async () => {
    const player = await launch(TRAINED_TODAY);
    jest.setSystemTime(Date.parse(NOW) + 7 * 86_400_000);
    await player.setAppState('active');
    await player.counts('trained-day', 0);
    await player.sees('streak', /3 more days/);
  });
});

describe('opening', () => {
  test('shows no empty state or onboarding while storage is slow', async () => {
    const player = await launch(null, { storage: slowStorage(await seed(TRAINED_TODAY), 6000) });
    await player.wait(5000);
    await player.sees('loading', /Still opening/);
    await player.counts('next', 0);
    await player.counts('home-empty', 0);
    await player.wait(8000);
    await player.sees('today', /^300/);
  });

  async function launchWithDamagedPage() {
    const days = [9, 2].map((daysAgo) => session(evenKicks(20, 10), { daysAgo }));
    const values = await seed(historyWith([...days, session(kicks(7, 3), { open: true })]));
    return launch(null, { storage: memoryStorage({ ...values, 'penalties:page:0:a': '?' }) });
  }

  test('damaged data is named, with Retry and carrying on with the rest', async () => {
    const player = await launchWithDamagedPage();
    await player.tap('retry');
    await player.sees(
      'load-error',
      /40 shots are missing\. The dates are 28 Dec 2026 to 4 Jan 2027/,
    );
    await player.tap('carry-on', 'confirm');
    await player.sees('today', /^3of/);
  });

  test('Reset can be reached from damaged data', async () => {
    const player = await launchWithDamagedPage();
    await player.tap('reset');
    await player.type('reset-input', 'reset');
    await player.tap('confirm');
    await player.counts('choice-left', 1);
    await player.findsNothingStored();
  });

  test('a write that never returns is said to be unsaved, for as long as it lasts', async () => {
    const values = await seed(historyWith([session([], { open: true })]));
    const storage = intercepted(memoryStorage(values), ({ method }, perform) =>
      method === 'setItem' ? new Promise(() => {}) : perform(),
    );
    const player = await launch(null, { storage });
    await player.tap('go-resume', 'zone-1', 'outcome-goal');
    await player.wait(30_000);
    await player.sees('toast', /Not saved yet/);
    await player.sees('shot-count', /^0$/);
  });
});

test('a render error shows a recovery screen that leads back to Home', async () => {
  const player = await launch(TRAINED_TODAY);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(parts, 'TrainingCalendar').mockImplementation(() => {
    throw new Error('A bug');
  });
  await player.tap('go-history');
  await player.sees('crash', /Something went wrong/);
  await player.tap('retry');
  await player.sees('today', /^300/);
});

test('a screen reader hears each toast, and a timeout', async () => {
  const player = await launch(NEW_PLAYER);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await player.tap(
    'go-pressure',
    'zone-1',
    'ready',
    'outcome-goal',
    'zone-1',
    'ready',
    'outcome-goal',
    'ready',
  );
  await player.wait(5000);
  const heard = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );
  expect(heard).toEqual([
    ...Array(2).fill('Logged: Goal, top left'),
    'Time ran out: logged as a miss',
  ]);
});

test('iOS’s back swipe is off on Session, where it would start on the goal’s left column', async () => {
  const swipeIsOn = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.onGestureBegin && 'gestureEnabled' in props).at(
      -1,
    ).props.gestureEnabled;
  const player = await launch(NEW_PLAYER);
  await player.tap('go-lessons');
  expect(swipeIsOn()).toBe(true);
  await player.tap('back', 'go-free');
  expect(swipeIsOn()).toBe(false);
});

test('content stays clear of the status bar and the home bar', async () => {
  useSafeAreaInsets.mockImplementation(() => NOTCHED);
  const player = await launch(NEW_PLAYER);
  await player.tap('go-free');
  expect(player.find('appbar-header-root-layer')).toHaveStyle({ paddingTop: 59 });
  expect(player.find('page-body')).toHaveStyle({ paddingBottom: 34 });
});

test('the number field makes room for the keyboard, and asks iOS for a Done bar', async () => {
  useSafeAreaInsets.mockImplementation(() => NOTCHED);
  const player = await launch();
  await player.tap('choice-left', 'next', 'choice-beginner', 'next', 'choice-accuracy', 'next');
  expect(player.find('daily-target').props).toMatchObject({
    inputMode: 'numeric',
    returnKeyType: 'done',
  });
  expect(screen.getByText(/rest days/)).toBeOnTheScreen();
  // The keyboard covers the bottom inset, so no room is left for both.
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(-34);
  fireEvent(player.find('daily-target'), 'focus');
  expect(screen.queryByText(/rest days/)).toBeNull();
});

describe('Android’s back button', () => {
  let handlers;
  beforeEach(() => {
    handlers = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });

  /** Whether the app took the press. If not, Android closes it. */
  async function pressBack(player) {
    let taken;
    await act(async () => (taken = handlers.some((handler) => handler())));
    await player.wait(700);
    return taken;
  }

  test('goes from the summary to Home, not to the ended session', async () => {
    const player = await launch(historyWith([session(kicks(7, 25))]));
    await player.tap('go-insights', 'do-drill', 'drill-start', 'outcome-goal', 'end');
    expect(await pressBack(player)).toBe(true);
    await player.counts('today', 1);
    expect(await pressBack(player)).toBe(false);
  });

  test('closes a dialog first; after Reset it steps back through onboarding, and no further', async () => {
    const player = await launch(TRAINED_TODAY);
    await player.tap('go-settings', 'reset');
    await pressBack(player);
    await player.tap('reset');
    await player.type('reset-input', 'RESET');
    await player.tap('confirm', 'choice-left', 'next');
    expect(await pressBack(player)).toBe(true);
    await player.counts('choice-left', 1);
    expect(await pressBack(player)).toBe(false);
  });
});
