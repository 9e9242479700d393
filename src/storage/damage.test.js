import { dataFor, valuesFor } from '../../scripts/seeding';
import {
  contentOf,
  intercepted,
  memoryStorage,
  nearlyFullStorage,
  storageWithFailingReads,
} from '../../test/adapters';
import { PROFILE, evenKicks, kicks, randomHistory, session } from '../../test/histories';
import { dataIn, openStore, shotsIn, storeEnd, storeShot, storeStart } from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import { dayOf } from '../clock';
import * as redux from '../redux';
import { ROOT_KEYS, VERSION, encodePage, pageKeys } from './format';
import secondRelease from './samples/version-2.stored.json';
import { sign } from './signedText';

expectWriteFailures();

const [ROOT_KEY] = ROOT_KEYS;
const SHOT = { zone: 3, outcome: 'goal' };
const status = (store) => redux.selectStatus(store.getState());
const loss = (store) => redux.selectLoss(store.getState());
const carryOn = (store) => store.dispatch(redux.reopenStorage({ carryOn: true }));
const retry = (store) => store.dispatch(redux.reopenStorage({ carryOn: false }));
const flip = (text, at) => text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);
const dayOfShot = ({ takenAt, utcOffset }) => dayOf(takenAt, utcOffset);
const unlockDays = ({ milestones }) =>
  Object.fromEntries(milestones.map((one) => [one.key, dayOf(one.unlockedAt, one.utcOffset)]));

const history = randomHistory({ shots: 3000, now: '2027-01-05T19:00:00Z' });
history.sessions.push(session([...evenKicks(4, 2), ...kicks(1, 1)], { open: true }));
const DATA = { ...dataFor(history), lessonReads: [{ lessonId: 'the-run-up', readAt: 1000 }] };
let VALUES;
let SHOTS;
let PAGE_KEY;
beforeAll(async () => {
  VALUES = await valuesFor(DATA);
  SHOTS = shotsIn(await openStore(memoryStorage(VALUES)));
  PAGE_KEY = Object.keys(VALUES).find((key) => key.includes(':page:1:'));
});

function harmedStorage(key, harm) {
  const storage = memoryStorage({ ...VALUES, [key]: harm(VALUES[key]) });
  if (storage.values.get(key) === null) storage.values.delete(key);
  return storage;
}

async function logOneShot(store) {
  if (!dataIn(store).profile) await store.dispatch(redux.createProfile(PROFILE));
  for (const step of [storeStart({}), storeShot(SHOT), storeEnd()]) {
    expect(await store.dispatch(step)).toBe(true);
  }
}

const HARMS = [
  ['is cut short', (text) => text.slice(0, 200)],
  ['is empty', () => ''],
  ['is missing', () => null],
];

test.each([...HARMS, ['has a changed character', (text) => flip(text, 300)]])(
  'a page that %s is named by its shots and dates, costs no more, and is never overwritten',
  async (_name, harm) => {
    const storage = harmedStorage(PAGE_KEY, harm);
    const before = contentOf(storage);
    const store = await openStore(storage);
    await retry(store);
    expect(status(store)).toBe('damaged');
    const told = loss(store);
    expect(await store.dispatch(redux.createProfile(PROFILE))).toBe(false);
    expect(contentOf(storage)).toEqual(before);

    await carryOn(store);
    const kept = new Set(shotsIn(store).map(({ id }) => id));
    const lost = SHOTS.filter(({ id }) => !kept.has(id));
    expect(lost.length).toBeLessThan(700);
    expect(told).toEqual({
      shots: lost.length,
      firstDay: dayOfShot(lost[0]),
      lastDay: dayOfShot(lost.at(-1)),
      isUpperLimit: false,
      hasLostRecords: false,
    });
    expect(dataIn(store).finishedSessions.filter(({ shots }) => shots.length === 0)).toEqual([]);
    expect(status(await openStore(storage))).toBe('ready');

    await logOneShot(store);
    expect(storage.values.get(PAGE_KEY)).toBe(before[PAGE_KEY]);
    await store.dispatch(redux.resetEverything());
    expect(contentOf(storage)).toEqual({});
  },
);

test('one bad character anywhere in the root costs nothing', async () => {
  for (let at = 0; at < VALUES[ROOT_KEY].length; at += 41) {
    const storage = harmedStorage(ROOT_KEY, (text) => flip(text, at));
    expect(dataIn(await openStore(storage))).toEqual(DATA);
  }
});

test.each(HARMS)(
  'a root that %s is named, and its milestones are rebuilt with their dates',
  async (_name, harm) => {
    const storage = harmedStorage(ROOT_KEY, harm);
    const harmed = storage.values.get(ROOT_KEY);
    const store = await openStore(storage);
    expect(loss(store)).toMatchObject({ hasLostRecords: true, shots: 0 });
    await carryOn(store);
    expect(shotsIn(store)).toEqual(SHOTS.slice(0, -5));
    await logOneShot(store);
    expect(Object.keys(unlockDays(DATA))).toEqual(
      expect.arrayContaining(['streak_4', 'goal_run_10']),
    );
    expect(unlockDays(dataIn(await openStore(storage)))).toEqual(unlockDays(DATA));
    expect(storage.values.get(ROOT_KEY)).toBe(harmed);
    await store.dispatch(redux.resetEverything());
    expect(contentOf(storage)).toEqual({});
  },
);

test('a damaged root on full storage opens, and sessions can be deleted', async () => {
  const storage = nearlyFullStorage({ ...VALUES, [ROOT_KEY]: '?' });
  const store = await openStore(storage);
  await carryOn(store);
  expect(await store.dispatch(redux.createProfile(PROFILE))).toBe(true);
  expect(await store.dispatch(redux.deleteSession('1'))).toBe(true);
  expect(dataIn(await openStore(storage))).toEqual(dataIn(store));
});

test('pages that 1.1.0 never committed are removed at the start', async () => {
  const store = await openStore(memoryStorage(secondRelease));
  const stray = encodePage(0, { revision: 99, lines: [] });
  const [inUse] = Object.keys(secondRelease).filter((key) => key.includes(':page:0:'));
  const otherSlot = pageKeys(0).find((key) => key !== inUse);
  const storage = memoryStorage({ ...secondRelease, [otherSlot]: stray });
  expect(dataIn(await openStore(storage))).toEqual(dataIn(store));
  expect(contentOf(storage)).toEqual(secondRelease);
});

test('a session deleted just before a kill stays deleted when the index is then damaged', async () => {
  for (const deleted of [['1'], ['1', '2']]) {
    const disk = memoryStorage(VALUES);
    const neverTidied = { ...disk, removeItem: async () => {} };
    const store = await openStore(neverTidied);
    for (const id of deleted) await store.dispatch(redux.deleteSession(id));
    disk.values.set(ROOT_KEY, flip(disk.values.get(ROOT_KEY), 20));
    expect(dataIn(await openStore(disk))).toEqual(dataIn(store));
  }
});

describe('reads that fail', () => {
  test.each([
    ['the root', () => (key) => key === ROOT_KEY],
    ['one page', () => (key) => key === PAGE_KEY],
    ['every page', () => (key) => key.includes(':page:') && key in VALUES],
    ['a root key that is not in use', () => (key) => key === ROOT_KEYS[1]],
  ])(
    'of %s: Retry opens everything, and so does a restart after carrying on',
    async (_name, keys) => {
      const storage = storageWithFailingReads(VALUES, keys());
      const store = await openStore(storage);
      expect([status(store), contentOf(storage)]).toEqual(['damaged', VALUES]);
      storage.isUnreadable = () => false;
      await retry(store);
      expect(dataIn(store)).toEqual(DATA);

      storage.isUnreadable = keys();
      const carriedOn = await openStore(storage);
      await retry(carriedOn);
      await carryOn(carriedOn);
      await logOneShot(carriedOn);
      expect(dataIn(await openStore(storage))).toEqual(dataIn(carriedOn));

      storage.isUnreadable = () => false;
      const healed = await openStore(storage);
      expect(shotsIn(healed)).toEqual([...SHOTS, expect.objectContaining(SHOT)]);
      expect(dataIn(healed)).toMatchObject({
        milestones: DATA.milestones,
        lessonReads: DATA.lessonReads,
      });

      await healed.dispatch(redux.deleteSession(DATA.openSession.id));
      expect(shotsIn(await openStore(storage))).toHaveLength(SHOTS.length - 4);
    },
  );

  test('everywhere leave Retry and Reset, and the reset is finished once they work', async () => {
    const storage = storageWithFailingReads(VALUES, () => true);
    const store = await openStore(storage);
    await carryOn(store);
    expect([status(store), contentOf(storage)]).toEqual(['unreadable', VALUES]);
    expect(await store.dispatch(redux.resetEverything())).toBe(true);
    expect(status(store)).toBe('ready');
    storage.isUnreadable = () => false;
    await openStore(storage);
    expect(contentOf(storage)).toEqual({});
  });

  test('and then give null, as on iOS, are not a fresh install', async () => {
    let reads = 0;
    const storage = intercepted(memoryStorage(VALUES), () => {
      if (reads++ === 0) throw new Error('The read failed');
      return null;
    });
    const store = await openStore(storage, { hidesFailedReads: true });
    expect(status(store)).toBe('unreadable');
    await carryOn(store);
    expect(status(store)).toBe('unreadable');
  });

  test('on a fresh install are over with Retry, where storage does not hide them', async () => {
    const storage = storageWithFailingReads({}, (key) => key === 'penalties:reserve');
    const store = await openStore(storage);
    expect(status(store)).toBe('unreadable');
    storage.isUnreadable = () => false;
    await retry(store);
    expect(status(store)).toBe('ready');
  });

  test('of the root cost no past target, hidden insight or setting once it reads again', async () => {
    const known = DATA.insights.known.map((one) => ({ ...one, dismissed: true }));
    const targetChanges = [
      { fromDay: 20_000, target: 5 },
      { fromDay: 20_800, target: 40 },
    ];
    const profile = { ...DATA.profile, targetChanges, dailyTarget: 40, language: 'es' };
    const values = await valuesFor({ ...DATA, profile, insights: { ...DATA.insights, known } });
    const storage = storageWithFailingReads(values, (key) => key === ROOT_KEY);
    const store = await openStore(storage);
    await carryOn(store);
    await logOneShot(store);
    storage.isUnreadable = () => false;
    const healed = dataIn(await openStore(storage));
    expect(known.length).toBeGreaterThan(0);
    expect(healed.insights.known).toEqual(expect.arrayContaining(known));
    expect(healed.profile).toMatchObject({
      dailyTarget: 20,
      language: 'es',
      targetChanges: [...targetChanges, { target: 20 }],
    });
  });
});

test('a newer format is refused, untouched', async () => {
  const root = `${sign('index', JSON.stringify({ version: VERSION + 1 }))}\nanything`;
  const storage = harmedStorage(ROOT_KEY, () => root);
  const store = await openStore(storage);
  await carryOn(store);
  expect(await store.dispatch(redux.resetEverything())).toBe(false);
  expect([status(store), contentOf(storage)]).toEqual(['newer', { ...VALUES, [ROOT_KEY]: root }]);
});
