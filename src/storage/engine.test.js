import { str as crc32 } from 'crc-32';

import { seed } from '../../scripts/replay';
import {
  androidStorage,
  contentOf,
  intercepted,
  memoryStorage,
  slowStorage,
} from '../../test/adapters';
import { PROFILE, evenKicks, historyWith, randomHistory, session } from '../../test/histories';
import { openStore, recordsShown } from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import * as redux from '../redux';
import { ROOT_KEY, VERSION } from './format';
import { PAGE_SIZE } from './log';

expectWriteFailures();
afterEach(() => jest.useRealTimers());

const SHOT = { zone: 3, outcome: 'goal' };
const SHOT_PAGE = 'penalties:shots:1:a';
const SESSION_PAGE = 'penalties:sessions:0:a';
const status = (store) => redux.selectStatus(store.getState());
const notice = (store) => redux.selectNotice(store.getState());
const shotCount = (store) => redux.selectHistory(store.getState()).count;
const carryOn = (store) => store.dispatch(redux.reopenStorage({ carryOn: true }));
const retry = (store) => store.dispatch(redux.reopenStorage({ carryOn: false }));
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

// 910 shots: three sealed pages. 300 finished sessions: one sealed page. And an open session.
let VALUES;
let WHOLE;
beforeAll(async () => {
  const finished = Array.from({ length: 300 }, () => session(evenKicks(3, 2), { daysAgo: 2 }));
  VALUES = await seed(historyWith([...finished, session(evenKicks(10, 7), { open: true })]));
  WHOLE = recordsShown(await openStore(memoryStorage(VALUES)));
});

describe('data that cannot be read', () => {
  const flip = (text, at) =>
    text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);
  const inLine = (line) => (root) =>
    root
      .split('\n')
      .map((text, index) => (index === line ? flip(text, text.length - 3) : text))
      .join('\n');
  const withoutPage = ({ shots }) => [...shots.slice(0, PAGE_SIZE), ...shots.slice(2 * PAGE_SIZE)];
  const sealedOnly = ({ shots }) => shots.slice(0, 3 * PAGE_SIZE);
  const all = ({ shots }) => shots;

  test.each([
    ['a truncated page', SHOT_PAGE, (text) => text.slice(0, -40), withoutPage],
    [
      'a changed character in a page',
      SHOT_PAGE,
      (text) => flip(text, text.length - 1),
      withoutPage,
    ],
    ['a missing page', SHOT_PAGE, () => null, withoutPage],
    ['a missing page of sessions', SESSION_PAGE, () => null, all],
    ['a changed index', ROOT_KEY, inLine(0), all],
    ['a changed profile', ROOT_KEY, inLine(1), all],
    ['changed newest sessions', ROOT_KEY, inLine(2), all],
    ['changed newest shots', ROOT_KEY, inLine(3), sealedOnly],
    ['a root that lost its end', ROOT_KEY, (text) => text.slice(0, -100), all],
    ['an empty root', ROOT_KEY, () => '', sealedOnly],
    ['a missing root', ROOT_KEY, () => null, sealedOnly],
  ])(
    '%s is reported, never overwritten, and costs no more than itself',
    async (_name, key, harm, kept) => {
      const harmed = harm(VALUES[key]);
      const storage = memoryStorage({ ...VALUES, [key]: harmed });
      if (harmed === null) storage.values.delete(key);
      const before = contentOf(storage);

      const store = await openStore(storage);
      await retry(store);
      expect(status(store)).toBe('damaged');
      expect(await store.dispatch(redux.createProfile(PROFILE))).toBe(false);
      await settle();
      expect(contentOf(storage)).toEqual(before);

      await carryOn(store);
      const { shots, sessions, openSession } = recordsShown(store);
      expect(shots).toEqual(kept(WHOLE));
      const ids = [...sessions, openSession].filter(Boolean).map(({ id }) => Number(id));
      expect(ids).toEqual([...new Set(ids)].sort((a, b) => a - b));
      expect(shots.filter(({ sessionId }) => !ids.includes(Number(sessionId)))).toEqual([]);

      for (const step of [
        redux.createProfile(PROFILE),
        redux.startSession({ pressure: false }),
        redux.logShot(SHOT),
      ]) {
        expect(await store.dispatch(step)).toBe(true);
      }
      const [previous, last] = recordsShown(await openStore(storage)).shots.slice(-2);
      expect(Number(last.id)).toBeGreaterThan(Number(previous.id));
      expect(Number(last.sessionId)).toBeGreaterThan(Math.max(...ids));
      if (harmed !== null) expect([...storage.values.values()]).toContain(harmed);

      await store.dispatch(redux.resetEverything());
      expect(contentOf(storage)).toEqual({});
    },
  );

  test('a page that a crash left behind is not counted twice when the index is lost', async () => {
    const storage = memoryStorage(
      await seed(historyWith([session(evenKicks(PAGE_SIZE, 9), { open: true })])),
    );
    const root = storage.values.get(ROOT_KEY);
    await (await openStore(storage)).dispatch(redux.logShot(SHOT));
    storage.values.set(ROOT_KEY, inLine(0)(root));
    const store = await openStore(storage);
    await carryOn(store);
    expect(shotCount(store)).toBe(PAGE_SIZE);
  });

  function failingReads(shouldFail) {
    return intercepted(memoryStorage(VALUES), ({ method, key }, perform) => {
      if (method === 'getItem' && shouldFail(key)) throw new Error('The read failed');
      return perform();
    });
  }

  test.each([ROOT_KEY, SHOT_PAGE])(
    'a failed read of %s offers a retry that opens everything',
    async (bad) => {
      let failing = true;
      const storage = failingReads((key) => failing && key === bad);
      const store = await openStore(storage);
      await settle();
      expect([status(store), contentOf(storage)]).toEqual(['unreadable', VALUES]);
      failing = false;
      await retry(store);
      expect(recordsShown(store)).toEqual(WHOLE);
    },
  );

  test('a page that never reads can be left behind, untouched', async () => {
    const storage = failingReads((key) => key === SHOT_PAGE);
    const store = await openStore(storage);
    await retry(store);
    expect(status(store)).toBe('damaged');
    await carryOn(store);
    expect(recordsShown(store).shots).toEqual(withoutPage(WHOLE));
    expect(storage.values.get(SHOT_PAGE)).toBe(VALUES[SHOT_PAGE]);
  });

  test('null after a failed read, as iOS gives, is not a fresh install', async () => {
    let reads = 0;
    const storage = intercepted(memoryStorage(VALUES), () => {
      if (reads++ === 0) throw new Error('The read failed');
      return null;
    });
    const store = await openStore(storage);
    await retry(store);
    expect(status(store)).toBe('unreadable');
  });

  test('a newer format is refused, untouched', async () => {
    const index = JSON.stringify({ version: VERSION + 1 });
    const sum = (crc32(index, crc32('index')) >>> 0).toString(36).padStart(7, '0');
    const values = { ...VALUES, [ROOT_KEY]: `${sum} ${index}\nanything` };
    const storage = memoryStorage(values);
    const store = await openStore(storage);
    await carryOn(store);
    expect([status(store), contentOf(storage)]).toEqual(['newer', values]);
  });
});

describe('slow storage', () => {
  test('a read that takes six seconds is waited for', async () => {
    jest.useFakeTimers();
    const opening = openStore(slowStorage(VALUES, 6000));
    await jest.advanceTimersByTimeAsync(13_000);
    expect(recordsShown(await opening)).toEqual(WHOLE);
  });

  test('a write that hangs is reported and not counted, and all is kept if it comes back', async () => {
    jest.useFakeTimers();
    let release;
    const hang = new Promise((resolve) => (release = resolve));
    const storage = intercepted(memoryStorage(VALUES), async ({ method }, perform) => {
      if (method === 'setItem') await hang;
      return perform();
    });
    const store = await openStore(storage);
    const shots = [1, 2].map((zone) => store.dispatch(redux.logShot({ ...SHOT, zone })));
    await jest.advanceTimersByTimeAsync(60_000);
    expect([redux.selectStalled(store.getState()), shotCount(store)]).toEqual([true, 910]);
    expect(contentOf(storage)).toEqual(VALUES);

    release();
    await Promise.all(shots);
    expect(redux.selectStalled(store.getState())).toBe(false);
    expect(
      recordsShown(await openStore(storage))
        .shots.slice(910)
        .map(({ zone }) => zone),
    ).toEqual([1, 2]);
  });

  test('a reset waits for the writes before it, so none comes back after', async () => {
    const storage = slowStorage(VALUES, 1);
    const store = await openStore(storage);
    await Promise.all(
      [redux.logShot(SHOT), redux.resetEverything(), redux.logShot(SHOT)].map(store.dispatch),
    );
    await settle();
    expect(contentOf(storage)).toEqual({});
  });
});

test('the write that redux-persist makes after every read changes nothing', async () => {
  const storage = memoryStorage(VALUES);
  await openStore(storage);
  await settle();
  expect(contentOf(storage)).toEqual(VALUES);
});

test('a second tab is refused, and told why', async () => {
  const storage = memoryStorage(VALUES);
  const [first, second] = [await openStore(storage), await openStore(storage)];
  await first.dispatch(redux.logShot(SHOT));
  const stored = contentOf(storage);
  for (const step of [redux.logShot(SHOT), redux.deleteSession('1'), redux.resetEverything()]) {
    expect(await second.dispatch(step)).toBe(false);
    expect(notice(second).cause).toBe('conflict');
  }
  expect(contentOf(storage)).toEqual(stored);
});

test('the root never turns short, which on iOS would delete it before rewriting it', async () => {
  const lengths = [];
  const storage = intercepted(memoryStorage(VALUES), ({ method, key, value }, perform) => {
    if (method === 'setItem' && key === ROOT_KEY) lengths.push(value.length);
    return perform();
  });
  await (await openStore(storage)).dispatch(redux.resetEverything());
  expect(Math.min(...lengths)).toBeGreaterThan(1024);
  expect(lengths).toHaveLength(1);
});

describe('on storage like Android’s', () => {
  test('100,000 shots fit in 1.5 MB, no value passes 32 KB, and a shot writes one value', async () => {
    const values = await seed(randomHistory({ shots: 100_000 }));
    const sizes = Object.entries(values).map(([key, value]) => key.length + value.length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1.5e6);
    expect(Math.max(...sizes)).toBeLessThan(32_000);

    const calls = [];
    const store = await openStore(
      intercepted(androidStorage(values), (call, perform) => (calls.push(call), perform())),
    );
    await store.dispatch(redux.startSession({ pressure: false }));
    await store.dispatch(redux.logShot(SHOT));
    calls.length = 0;
    await store.dispatch(redux.logShot(SHOT));
    expect(calls.map(({ method, key }) => `${method} ${key}`)).toEqual([
      `getItem ${ROOT_KEY}`,
      `setItem ${ROOT_KEY}`,
    ]);
    expect(shotCount(store)).toBe(100_002);
  });

  test.each([
    ['undo', redux.undoShot(), 909],
    ['delete an old shot', redux.deleteShot('5'), 909],
    ['delete a session that spans two pages', redux.deleteSession('84'), 907],
    ['end the session', redux.endSession(), 910],
    ['reset', redux.resetEverything(), 0],
  ])('when it is full the player is told, and can still %s', async (_name, step, left) => {
    const used = Object.entries(VALUES).flat().join('').length;
    const storage = androidStorage({
      ...VALUES,
      other: 'x'.repeat(6 * 1024 * 1024 - used - 'other'.length),
    });
    const store = await openStore(storage);
    expect(await store.dispatch(redux.logShot(SHOT))).toBe(false);
    expect(notice(store)).toMatchObject({ message: 'shotFailed', cause: 'full' });
    expect(await store.dispatch(step)).toBe(true);
    expect(shotCount(await openStore(storage))).toBe(left);
  });
});
