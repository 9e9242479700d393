import { act, screen, within } from '@testing-library/react-native';
import * as localization from 'expo-localization';
import { AccessibilityInfo, BackHandler, Platform, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import Svg from 'react-native-svg';

import { historyWith, kicks, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';
import { expectWriteFailures } from '../../test/quietConsole';
import { TIGHT_TEXT } from '../theme';

// What a phone does and a browser does not.

const LEANS_LEFT = historyWith([session(kicks(7, 25))]);
const EVEN_IF_HIDDEN = { includeHiddenElements: true };

const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : []);

afterEach(() => jest.restoreAllMocks());

test('Stats draws its charts after the first shot', async () => {
  const player = await launch(historyWith([]));
  await player.tap('go-free', 'zone-7', 'outcome-goal', 'back', 'go-stats');
  await player.sees('stats-accuracy', /100/);
  for (const plot of ['trend-plot', 'spread-plot']) {
    expect(player.find(plot, 0, EVEN_IF_HIDDEN).findAllByType('skPath').length).toBeGreaterThan(0);
  }
});

test('a traveller’s shot takes the new time zone without a restart', async () => {
  const player = await launch(historyWith([]));
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  await player.tap('go-free', 'zone-7', 'outcome-goal', 'end', 'done', 'go-history');
  await player.sees('session-row', /04:00/);
});

test('the goal and the charts are pinned left to right', async () => {
  const player = await launch(LEANS_LEFT);
  const directionOf = (id) =>
    ancestorsOf(player.find(id))
      .map(
        ({ type, props }) => typeof type === 'string' && StyleSheet.flatten(props.style)?.direction,
      )
      .find(Boolean);
  await player.tap('go-stats');
  for (const id of ['heat-1', 'bar-left', 'bar-low', 'trend', 'keeper-strip']) {
    expect([id, directionOf(id)]).toEqual([id, 'ltr']);
  }
  await player.tap('back', 'go-free');
  expect(directionOf('zone-1')).toBe('ltr');
});

test('the goal is drawn afresh when its box changes size, and only then', async () => {
  const player = await launch(LEANS_LEFT);
  await player.tap('go-free');
  const goal = ancestorsOf(player.find('zone-1')).find(({ props }) => props.role === 'radiogroup');
  const drawing = () => goal.findByType(Svg);
  function drawingAt(width) {
    const box = ancestorsOf(drawing()).find(({ props }) => props.onLayout);
    act(() => box.props.onLayout({ nativeEvent: { layout: { width, height: 300 } } }));
    return drawing().instance;
  }
  const folded = drawingAt(300);
  expect(drawingAt(300) === folded).toBe(true);
  expect(drawingAt(540) === folded).toBe(false);
});

test('RESET is left as it is typed, and counts in any case', async () => {
  const player = await launch(LEANS_LEFT);
  await player.tap('go-settings', 'reset');
  await player.type('reset-input', ' Reset ');
  expect(player.find('reset-input')).toHaveDisplayValue(' Reset ', { normalizer: (text) => text });
  await player.findsEnabled('confirm', true);
});

describe('a screen reader', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  const expectToHear = (words) =>
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(words), { queue: true });
  beforeEach(() => announce.mockClear());
  expectWriteFailures();

  test('is told of a missing zone and of an unsaved shot', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-free', 'outcome-goal');
    expectToHear(/zone/i);
    player.storage.failing = true;
    await player.tap('zone-7', 'outcome-goal');
    expectToHear(/Not logged/);
  });

  test('is told each target of a drill', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-insights', 'do-drill', 'drill-start');
    announce.mockClear();
    await player.tap('outcome-goal');
    expectToHear(/^Next target: low center, zone 8$/);
  });

  test('is told a bar’s detail and a field’s error', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-stats', 'bar-left');
    expectToHear(/25 of 25/);
    await player.tap('bar-close', 'back', 'go-settings', 'setting-dailyTarget');
    await player.type('daily-target', '0');
    expectToHear(player.find('field-error').props.children);
  });

  test('cannot reach what is behind a dialog', async () => {
    const player = await launch(LEANS_LEFT);
    const hiddenFromTalkBack = (id) =>
      ancestorsOf(player.find(id, 0, EVEN_IF_HIDDEN)).some(
        ({ props }) => props.importantForAccessibility === 'no-hide-descendants',
      );
    await player.tap('go-settings', 'reset');
    expect(['reset', 'confirm'].map(hiddenFromTalkBack)).toEqual([true, false]);
    await player.tap('cancel');
    expect(hiddenFromTalkBack('reset')).toBe(false);
  });

  test('finds nothing disabled among rows that have no action', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-insights');
    expect(screen.root.findAll(({ props }) => props.accessibilityState?.disabled).length).toBe(0);
  });
});

describe('a Stats filter', () => {
  /** Moves a finger from the option, as the responder system would. */
  async function drag(option, dx, dy) {
    const { props } = ancestorsOf(option).find(
      (node) => typeof node.type === 'string' && node.props.onMoveShouldSetResponderCapture,
    );
    const touch = {
      touchActive: true,
      currentTimeStamp: 50,
      previousPageX: 100,
      previousPageY: 100,
      currentPageX: 100 + dx,
      currentPageY: 100 + dy,
    };
    const event = {
      nativeEvent: { touches: [touch] },
      touchHistory: {
        touchBank: [touch],
        numberActiveTouches: 1,
        indexOfSingleActiveTouch: 0,
        mostRecentTimeStamp: 50,
      },
    };
    props.onStartShouldSetResponderCapture(event);
    props.onMoveShouldSetResponderCapture(event);
    if (props.onMoveShouldSetResponder(event))
      await act(async () => props.onResponderRelease(event));
  }

  test('ignores a vertical flick and follows a sideways swipe', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-stats');
    await drag(player.find('mode-all'), 12, -60);
    await player.hears('mode-all', /selected/);
    await drag(player.find('mode-all'), 60, -12);
    await player.hears('mode-normal', /selected/);
  });

  test('keeps a word on one line at large text sizes', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-stats');
    expect(within(player.find('mode-pressure')).getByText('Pressure').props).toMatchObject({
      numberOfLines: 1,
      maxFontSizeMultiplier: TIGHT_TEXT,
    });
  });
});

describe('on Android', () => {
  let backHandlers;
  beforeEach(() => {
    backHandlers = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      backHandlers.unshift(handler);
      return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
    });
  });

  test('Back closes a menu and stays on the screen', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-insights', 'more');
    expect(screen.UNSAFE_getByType(Menu).props.statusBarHeight).toBe(0);
    await act(async () => backHandlers.some((handler) => handler()));
    await player.wait(700);
    expect(screen.UNSAFE_queryByType(Menu)).toBeNull();
    await player.counts('insight-predictable-left', 1);
  });

  test('pulling down the notification shade cancels the countdown', async () => {
    const player = await launch(LEANS_LEFT);
    await player.tap('go-pressure', 'ready');
    await player.pullDownShade();
    await player.wait(10_000);
    await player.sees('shot-count', /^0/);
  });
});
