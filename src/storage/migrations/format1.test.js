import {
  contentOf,
  faultyStorage,
  intercepted,
  memoryStorage,
  nearlyFullStorage,
  storageWithFailingReads,
} from '../../../test/adapters';
import { runs } from '../../../test/arbitraries';
import { PROFILE } from '../../../test/histories';
import {
  dataIn,
  openStore,
  sessionsIn,
  shotsIn,
  storeShot,
  storeStart,
} from '../../../test/openStore';
import { expectWriteFailures } from '../../../test/quietConsole';
import { dayOf } from '../../clock';
import * as redux from '../../redux';
import records from '../samples/version-1.records.json';
import stored from '../samples/version-1.stored.json';
import { sign } from '../signedText';

// The samples are what the first release stored, and the records in it. They are never regenerated.

expectWriteFailures();

const [ROOT, SHOTS, SESSIONS] = ['root', 'shots:0:a', 'sessions:0:a'].map(
  (key) => `penalties:${key}`,
);
const SHOT = { zone: 3, outcome: 'goal' };
const status = (store) => redux.selectStatus(store.getState());
const loss = (store) => redux.selectLoss(store.getState());
const carryOn = (store) => store.dispatch(redux.reopenStorage({ carryOn: true }));
const oldKeysIn = (storage) =>
  [...storage.values.keys()].filter((key) => /shots|sessions/.test(key));
const rowsOf = (items, { fields }) => items.map((item) => fields.map((field) => item[field]));

function withRootLine(line, change) {
  const lines = stored[ROOT].split('\n');
  return {
    ...stored,
    [ROOT]: lines.map((text, at) => (at === line ? change(text) : text)).join('\n'),
  };
}

function expectEveryShot(store) {
  const drillIds = new Map(sessionsIn(dataIn(store)).map(({ id, drillId }) => [id, drillId]));
  const shots = shotsIn(store).map((shot) => ({
    ...shot,
    id: String(shot.id),
    drill: !!drillIds.get(shot.sessionId),
  }));
  expect(rowsOf(shots, records.shots).slice(0, records.shots.rows.length)).toEqual(
    records.shots.rows,
  );
}

function expectWhole(store) {
  const { finishedSessions, openSession, profile, insights, milestones, lessonReads } =
    dataIn(store);
  expectEveryShot(store);
  const finished = finishedSessions.map((session) => ({ ...session, status: 'finished' }));
  expect(rowsOf(finished, records.sessions)).toEqual(records.sessions.rows);
  const { pastTargets, ...answers } = records.rest.profile;
  const { status: _, insightIds, purpose, ...open } = records.rest.openSession;
  expect(profile).toMatchObject(answers);
  expect(profile.targetChanges).toMatchObject([{ target: 20 }, { fromDay: 20825, target: 35 }]);
  expect(openSession).toMatchObject({ ...open, subjectId: purpose.id });
  expect(records.rest.insights.current).toMatchObject(insights.known);
  expect({ milestones, lessonReads }).toEqual({
    milestones: records.rest.milestones,
    lessonReads: records.rest.lessonReads,
  });
  expect(new Set(shotsIn(store).map(({ keeper }) => keeper))).toEqual(new Set([true]));
}

test('it opens whole, is converted once, and carries on from its ids', async () => {
  const storage = memoryStorage(stored);
  expectWhole(await openStore(storage));
  expect(oldKeysIn(storage)).toEqual([]);
  const converted = contentOf(storage);
  const store = await openStore(storage);
  expectWhole(store);
  expect(contentOf(storage)).toEqual(converted);
  await store.dispatch(storeStart({}));
  await store.dispatch(storeShot(SHOT));
  expect(shotsIn(store).at(-1)).toMatchObject({ id: 259, sessionId: '258' });
});

test('a kill or a failure at any storage call of the migration loses nothing', async () => {
  let calls = 0;
  await openStore(
    intercepted(memoryStorage(stored), (_call, perform) => ((calls += 1), perform())),
  );
  // Most calls are the searches' reads, which are all alike.
  for (let nth = 1; nth <= calls; nth += runs(nth % 3 || 3, 1)) {
    for (const [landed, lasting] of [
      [false, false],
      [true, false],
      [false, true],
      [true, true],
    ]) {
      const storage = faultyStorage(stored, { nth, landed, lasting });
      storage.arm();
      const store = await openStore(storage);
      if (status(store) === 'ready') expectWhole(store);
      storage.heal();
      expectWhole(await openStore(storage));
      expect(oldKeysIn(storage)).toEqual([]);
    }
  }
});

test.each([0, 1000, 8000, 20_000])(
  'with room for %i more characters it opens whole',
  async (room) => {
    const storage = nearlyFullStorage(stored, room);
    expectWhole(await openStore(storage));
    const store = await openStore(storage);
    expectWhole(store);
    expect(await store.dispatch(redux.deleteSession('1'))).toBe(room >= 8000);
    // The advice for 'full' is to delete sessions, which is what was just refused.
    expect(redux.selectNotice(store.getState()).cause).toBe(
      room >= 8000 ? undefined : 'fullForUpgrade',
    );
    expect(await store.dispatch(redux.resetEverything())).toBe(true);
    expect(contentOf(storage)).toEqual({});
  },
);

test.each([ROOT, SHOTS, SESSIONS])(
  '%s, unread during the upgrade, comes back when it reads',
  async (key) => {
    const storage = storageWithFailingReads(stored, (other) => other === key);
    const store = await openStore(storage);
    expect([status(store), contentOf(storage)]).toEqual(['damaged', stored]);
    await carryOn(store);
    if (key === ROOT) await store.dispatch(redux.createProfile(PROFILE));
    await store.dispatch(storeStart({}));
    await store.dispatch(storeShot(SHOT));
    expect(storage.values.get(key)).toBe(stored[key]);

    storage.isUnreadable = () => false;
    const healed = await openStore(storage);
    expectEveryShot(healed);
    expect(shotsIn(healed)).toHaveLength(258);
    expect(sessionsIn(dataIn(healed)).map(({ drillId }) => drillId)).not.toContain('unknown');
    expect(dataIn(healed).lessonReads).toEqual(records.rest.lessonReads);
    expect(oldKeysIn(storage)).toEqual([]);
  },
);

test('a damaged page is named by the most that it held, and shows no empty sessions', async () => {
  const store = await openStore(memoryStorage({ ...stored, [SHOTS]: '?' }));
  const [, , takenAt] = records.shots.rows[250];
  expect(loss(store)).toMatchObject({ shots: 250, isUpperLimit: true, lastDay: dayOf(takenAt, 0) });
  await carryOn(store);
  expect(redux.selectHistory(store.getState()).flatMap(({ shots }) => shots)).toHaveLength(8);
});

test('a root that is cut short is named by the most shots that it held, and from when', async () => {
  const store = await openStore(memoryStorage({ ...stored, [ROOT]: stored[ROOT].slice(0, 100) }));
  const [, , takenAt] = records.shots.rows[249];
  expect(loss(store)).toEqual({
    shots: 250,
    isUpperLimit: true,
    firstDay: dayOf(takenAt, 0),
    lastDay: null,
    hasLostRecords: true,
  });
});

test('a page that the first release gave up comes back if it reads', async () => {
  const index = JSON.stringify({ version: 1, slots: { shots: 'x', sessions: 'a' } });
  expectWhole(await openStore(memoryStorage(withRootLine(0, () => sign('index', index)))));
});

test('a damaged index costs nothing', async () => {
  expectWhole(await openStore(memoryStorage(withRootLine(0, () => '?'))));
});

test('damaged records are named, and the milestones rebuilt on their days', async () => {
  const store = await openStore(memoryStorage(withRootLine(1, (text) => text.replace('{', '['))));
  expect(loss(store)).toMatchObject({ hasLostRecords: true, shots: 0 });
  await carryOn(store);
  await store.dispatch(redux.createProfile(PROFILE));
  expectEveryShot(store);
  // The sample's first goal in one zone was deleted after it had unlocked 'all_zones'.
  const days = (unlocks) =>
    unlocks
      .filter(({ key }) => key !== 'all_zones')
      .map((one) => `${one.key} ${dayOf(one.unlockedAt, 0)}`)
      .sort();
  expect(days(dataIn(store).milestones)).toEqual(days(records.rest.milestones));
});

test('a reset that the first release began is finished', async () => {
  const marker = sign('index', JSON.stringify({ version: 1, wipe: { shots: 40, sessions: 1 } }));
  const storage = memoryStorage({
    [ROOT]: marker,
    'penalties:shots:39:b': '?',
    'penalties:aside:0': '?',
  });
  expect(dataIn(await openStore(storage)).profile).toBeNull();
  expect(contentOf(storage)).toEqual({});
});
