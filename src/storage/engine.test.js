import { dataFor, seed, valuesFor } from '../../scripts/seeding';
import {
  contentOf,
  intercepted,
  memoryStorage,
  nearlyFullStorage,
  slowStorage,
} from '../../test/adapters';
import { evenKicks, historyWith, randomHistory, session } from '../../test/histories';
import {
  dataIn,
  openStore,
  shotsIn,
  storeEnd,
  storeShot,
  storeStart,
  storeUndo,
} from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import { EMPTY_DATA, PROFILE_DEFAULTS, createSession, createShot } from '../records';
import * as redux from '../redux';
import { ROOT_KEYS } from './format';

expectWriteFailures();
afterEach(() => jest.useRealTimers());

const [ROOT_KEY] = ROOT_KEYS;
const SHOT = { zone: 3, outcome: 'goal' };
const notice = (store) => redux.selectNotice(store.getState());
const letTimersRun = () => new Promise((resolve) => setTimeout(resolve, 20));

// 910 shots, on several pages and in an open session.
let VALUES;
beforeAll(async () => {
  const finished = Array.from({ length: 300 }, () => session(evenKicks(3, 2), { daysAgo: 2 }));
  VALUES = await seed(historyWith([...finished, session(evenKicks(10, 7), { open: true })]));
});

function recording(storage) {
  const calls = [];
  const recorder = intercepted(storage, (call, perform) => (calls.push(call), perform()));
  return Object.assign(recorder, { calls });
}

describe('a restart', () => {
  const PACKED = ['id', 'startedAt', 'takenAt', 'endedAt', 'zone', 'outcome', 'shots'];
  const another = (value) =>
    ({ boolean: !value, number: value + 45, string: `${value}!` })[typeof value] ?? ['a', 1];
  const withOtherValues = (record) =>
    Object.fromEntries(
      Object.entries({ ...record, undeclared: null }).map(([field, value]) => [
        field,
        PACKED.includes(field) ? value : another(value),
      ]),
    );

  test('keeps every field of every record, whatever its value', async () => {
    const kick = { zone: 4, outcome: 'saved', timedOut: false };
    const sessionWith = (id, endedAt) => ({
      ...withOtherValues(createSession(id, 5000, 60)),
      endedAt,
      shots: [7, 9].map((shotId) => withOtherValues(createShot(10 * id + shotId, 6500, 0, kick))),
    });
    const data = {
      ...withOtherValues(EMPTY_DATA),
      profile: withOtherValues(PROFILE_DEFAULTS),
      finishedSessions: [sessionWith('1', 9000)],
      openSession: sessionWith('2', null),
    };
    expect(dataIn(await openStore(memoryStorage(await valuesFor(data))))).toEqual(data);
  });

  test('keeps sessions that are longer than a page, open or finished', async () => {
    const long = evenKicks(3000, 2000);
    const data = dataFor(
      historyWith([session(long, { daysAgo: 1 }), session(long, { open: true })]),
    );
    const storage = memoryStorage(await valuesFor(data));
    const store = await openStore(storage);
    expect(dataIn(store)).toEqual(data);
    const middle = { sessionId: '2', shotId: 4000 };
    for (const step of [storeShot(SHOT), storeUndo(), redux.deleteShot(middle), storeEnd()]) {
      await store.dispatch(step);
      expect(dataIn(await openStore(storage))).toEqual(dataIn(store));
    }
    expect(shotsIn(store)).toHaveLength(5999);
    expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(
      32_000,
    );
  });

  test('writes nothing', async () => {
    const storage = recording(memoryStorage(VALUES));
    await openStore(storage);
    await letTimersRun();
    expect(storage.calls.filter(({ method }) => method !== 'getItem')).toEqual([]);
  });
});

describe('slow storage', () => {
  test('a read that takes six seconds is waited for', async () => {
    jest.useFakeTimers();
    const opening = openStore(slowStorage(VALUES, 6000));
    await jest.advanceTimersByTimeAsync(13_000);
    expect(shotsIn(await opening)).toHaveLength(910);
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
    const shots = [1, 2].map((zone) => store.dispatch(storeShot({ ...SHOT, zone })));
    await jest.advanceTimersByTimeAsync(60_000);
    expect([redux.selectIsStalled(store.getState()), shotsIn(store).length]).toEqual([true, 910]);
    expect(contentOf(storage)).toEqual(VALUES);

    release();
    await Promise.all(shots);
    expect(redux.selectIsStalled(store.getState())).toBe(false);
    expect(shotsIn(await openStore(storage)).slice(910)).toMatchObject([{ zone: 1 }, { zone: 2 }]);
  });

  test('a reset waits for the writes before it, so none comes back after', async () => {
    const storage = slowStorage(VALUES, 1);
    const store = await openStore(storage);
    const steps = [
      storeShot(SHOT),
      redux.resetEverything(),
      storeShot(SHOT),
      redux.recordFindings(),
    ];
    await Promise.all(steps.map(store.dispatch));
    await letTimersRun();
    expect(contentOf(storage)).toEqual({});
  });
});

test('the longest notes, in the widest characters, keep every value under 32 KB', async () => {
  const notes = ['😀', '\u0001', '"', '\n', '语'].map((character) => `a${character.repeat(199)}`);
  const sessions = Array.from({ length: 200 }, (_, index) =>
    session(evenKicks(index % 50 ? 1 : 400, 1), { note: notes[index % 5], open: index === 199 }),
  );
  const values = await seed(historyWith(sessions));
  expect(Math.max(...Object.values(values).map((value) => Buffer.byteLength(value)))).toBeLessThan(
    32_000,
  );
  const { finishedSessions } = dataIn(await openStore(memoryStorage(values)));
  expect(finishedSessions.slice(0, 5).map(({ note }) => note)).toEqual(notes);
});

test('a field that no code lists is kept by a seeded history, and one that is missing takes its default', async () => {
  const history = historyWith([session([{ ...SHOT, spin: 'left' }], { surface: 'turf' })], {
    age: 13,
  });
  const data = dataFor(history);
  delete data.profile.language;
  expect(dataIn(await openStore(memoryStorage(await valuesFor(data))))).toMatchObject({
    profile: { age: 13, language: null },
    finishedSessions: [{ surface: 'turf', shots: [{ spin: 'left' }] }],
  });
});

test('the root never turns short, which on iOS would delete it before rewriting it', async () => {
  const storage = recording(memoryStorage(VALUES));
  const store = await openStore(storage);
  await store.dispatch(redux.resetEverything());
  await store.dispatch(redux.createProfile(historyWith([]).profile));
  const roots = storage.calls.filter(({ key, value }) => key === ROOT_KEY && value);
  expect(roots.map(({ value }) => value.length > 1024)).toEqual([true, true]);
});

test('100,000 shots fit in 1.5 MB, no value passes 32 KB, and a shot writes one value', async () => {
  const values = await seed(randomHistory({ shots: 100_000, sessionLength: 20 }));
  const sizes = Object.entries(values).map(([key, value]) => key.length + value.length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1.5e6);
  expect(Math.max(...sizes)).toBeLessThan(32_000);

  const storage = recording(memoryStorage(values));
  const store = await openStore(storage);
  async function callsOf(step) {
    storage.calls.length = 0;
    await store.dispatch(step);
    return storage.calls.map(({ method, key }) => `${method} ${key.split(':')[1]}`);
  }
  await store.dispatch(storeStart({}));
  expect(await callsOf(storeShot(SHOT))).toEqual(['getItem root', 'setItem root']);
  expect(await callsOf(redux.editShot({ sessionId: '9', shotId: 170, zone: 1 }))).toEqual([
    'getItem root',
    'setItem pending',
    'setItem page',
    'setItem root',
    'removeItem pending',
    'removeItem page',
  ]);
  expect(shotsIn(store)).toHaveLength(100_001);
});

describe('when storage is full', () => {
  test.each([
    ['undo', storeUndo(), 909],
    ['delete an old shot', redux.deleteShot({ sessionId: '2', shotId: 5 }), 909],
    ['delete a session', redux.deleteSession('84'), 907],
    ['end the session', storeEnd(), 910],
    ['reset', redux.resetEverything(), 0],
  ])('the player is told, and can still %s', async (_name, step, left) => {
    const storage = nearlyFullStorage(VALUES);
    const store = await openStore(storage);
    expect(await store.dispatch(storeShot(SHOT))).toBe(false);
    expect(notice(store)).toMatchObject({ tone: 'failure', cause: 'full' });
    expect(await store.dispatch(step)).toBe(true);
    expect(shotsIn(await openStore(storage))).toHaveLength(left);
  });

  test('nothing else spends the room kept for deleting, and deleting makes room to log', async () => {
    const storage = nearlyFullStorage(VALUES);
    let store = await openStore(storage);
    await store.dispatch(storeEnd());
    for (let turn = 0; turn < 200; turn += 1) {
      await store.dispatch(storeStart({ drillId: 'x'.repeat(500) }));
      await store.dispatch(storeShot(SHOT));
    }
    store = await openStore(storage);
    for (let id = 1; id <= 20; id += 1) {
      expect(await store.dispatch(redux.deleteSession(String(id)))).toBe(true);
    }
    expect(await store.dispatch(storeStart({}))).toBe(true);
    expect(await store.dispatch(storeShot(SHOT))).toBe(true);
  });
});
