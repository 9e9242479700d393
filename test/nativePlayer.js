import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import App from '../App';
import { seed } from '../scripts/seeding';
import { contentOf, failingStorage, memoryStorage } from './adapters';
import { NOW } from './histories';
import { layOutNewViews } from './layout';
import { openStore } from './openStore';

// Drives the native components under fake timers. e2e/player.js does the same in Chromium.

// Long enough for the double-tap guard, and for a screen to slide in.
const BETWEEN_TAPS_MS = 700;

/** A phone refuses text outside a Text, which a browser and the test renderer both allow. */
function refuseBareText({ type, children }) {
  for (const child of children ?? []) {
    if (typeof child !== 'string') refuseBareText(child);
    else if (type !== 'Text') throw new Error(`The text "${child}" is straight inside a ${type}`);
  }
}

async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await layOutNewViews();
  [screen.toJSON() ?? []].flat().forEach(refuseBareText);
}

/** `path` is a test id, or several from the outside in. */
function findAll(path, options) {
  const ids = [path].flat();
  const scope = ids.slice(0, -1).reduce((outer, id) => within(outer.getByTestId(id)), screen);
  return scope.queryAllByTestId(ids.at(-1), options);
}

function find(path, index = 0, options) {
  const element = findAll(path, options)[index];
  if (!element) throw new Error(`Nothing on screen has the test id ${path}`);
  return element;
}

/** Its words and figures. An icon is a character too, from Unicode's private use planes. */
export const textOf = (node, between = '') =>
  typeof node === 'string'
    ? node.replace(/\p{Co}/gu, '')
    : node.children.map((child) => textOf(child, between)).join(between);

/** Starts the app on `history`, or on a `storage` of the test's own. With no `track`, it has its real one. */
export async function launch(
  history,
  { storage, track, locale = 'en-GB', width = 390, height = 844 } = {},
) {
  jest.requireMock('expo-localization').phone.locale = locale;
  jest.useFakeTimers({ now: Date.parse(NOW) });
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
  const appStateListeners = { change: new Set(), blur: new Set() };
  AppState.addEventListener.mockImplementation((event, listener) => {
    appStateListeners[event].add(listener);
    return { remove: () => appStateListeners[event].delete(listener) };
  });
  const emitAppState = (event, state) =>
    act(async () => [...appStateListeners[event]].forEach((listener) => listener(state)));
  const device = storage ?? failingStorage(history ? await seed(history) : {});
  async function open() {
    render(<App storage={device} track={track} />);
    await wait(0);
    await wait(100);
  }
  await open();

  const player = {
    storage: device,
    find,
    wait,
    /** Presses with no time between. */
    press: (...paths) => paths.forEach((path) => fireEvent.press(find(path))),
    async tap(...paths) {
      for (const path of paths) await player.tapNth(path, 0);
    },
    async tapNth(path, index) {
      fireEvent.press(find(path, index));
      await wait(0);
      await wait(BETWEEN_TAPS_MS);
    },
    type: async (id, text) => fireEvent.changeText(find(id), text),
    sees: async (path, text) => expect(textOf(find(path))).toMatch(text),
    hears: async (path, label) => expect(find(path)).toHaveAccessibleName(label),
    counts: async (path, count) => expect(findAll(path)).toHaveLength(count),
    findsEnabled: async (path, enabled) =>
      (enabled ? expect(find(path)) : expect(find(path)).not).toBeEnabled(),
    findsRingAt: async (percent) => expect(find('ring')).toHaveAccessibilityValue({ now: percent }),
    findsNothingStored: async () => expect([...device.values.keys()]).toEqual([]),
    async restart() {
      screen.unmount();
      await open();
    },
    setAppState: (state) => emitAppState('change', state),
    pullDownShade: () => emitAppState('blur'),
    /** The app's data, as a restart would find it. */
    reopenedStore: () => openStore(memoryStorage(contentOf(device))),
    /** Cuts the network. The function that it returns checks that nothing tried to use it. */
    async goOffline() {
      const request = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
      global.fetch = request;
      return () => expect(request).not.toHaveBeenCalled();
    },
  };
  return player;
}
