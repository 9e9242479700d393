import { replay, valuesFor } from '../../scripts/replay';
import { contentOf, intercepted, memoryStorage } from '../../test/adapters';
import { evenKicks, historyWith, pickFrom, randomFrom, session } from '../../test/histories';
import { openStore, testClock } from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import * as redux from '../redux';
import { createEngine } from './engine';
import { PAGE_SIZE } from './log';

expectWriteFailures();

// On the point of sealing a page of shots and a page of sessions, so the workloads cross both edges.
const START = replay(
  historyWith([
    session(evenKicks(PAGE_SIZE, 170), { daysAgo: 3 }),
    ...Array.from({ length: PAGE_SIZE - 1 }, () => session(evenKicks(2, 1), { daysAgo: 1 })),
  ]),
);

function workload(seed) {
  const random = randomFrom(seed);
  const anyId = (most) => String(1 + Math.floor(random() * most));
  const shot = () =>
    redux.logShot({ zone: Number(anyId(9)), outcome: pickFrom(random, ['goal', 'miss']) });
  const makers = [
    ...Array(5).fill(shot),
    () => redux.undoShot(),
    () => redux.editShot({ id: anyId(750), zone: Number(anyId(9)), outcome: 'saved' }),
    () => redux.deleteShot(anyId(750)),
    () => redux.deleteSession(anyId(random() < 0.3 ? 1 : 250)),
    () => redux.startSession({ pressure: random() < 0.5 }),
    () => redux.editProfile({ dailyTarget: 5 + Number(anyId(50)) }),
  ];
  const steps = Array.from({ length: 12 }, () => pickFrom(random, makers)());
  const afterReset = [redux.resetEverything(), redux.createProfile(START.profile)];
  return [
    redux.startSession({ pressure: false }),
    shot(),
    shot(),
    ...steps,
    redux.endSession(),
    ...afterReset,
  ];
}

// Pages are compared as packed, which is quick, and stricter than comparing their records.
const sorted = (data) => Object.fromEntries(Object.entries(data).sort());
const print = (data) =>
  JSON.stringify(sorted({ ...data, shots: sorted(data.shots), sessions: sorted(data.sessions) }));
const shown = (store) => print(store.getState().saved);
const onDisk = async (values) => print((await createEngine(memoryStorage(values)).getItem()).data);

/** Runs a workload with no faults, keeping what was stored and shown before each step. */
async function rehearse(steps) {
  const storage = memoryStorage(await valuesFor(START));
  let calls = 0;
  const counted = intercepted(storage, (_call, perform) => ((calls += 1), perform()));
  const store = await openStore(counted);
  const stages = [];
  for (const step of steps) {
    const stage = { step, values: contentOf(storage), before: shown(store) };
    calls = 0;
    expect(await store.dispatch(step)).toBe(true);
    stages.push({ ...stage, calls, after: shown(store) });
  }
  return stages;
}

/** A store whose `nth` storage call from now, and each later one if `lasting`, fails. */
async function storeFailingAt(values, { nth, landed, lasting }) {
  const storage = memoryStorage(values);
  let calls = -Infinity;
  const faulty = intercepted(storage, async (_call, perform) => {
    calls += 1;
    if (calls < nth || (calls > nth && !lasting)) return perform();
    if (calls === nth && landed) await perform();
    throw new Error('Injected fault');
  });
  const store = await openStore(faulty, { clock: testClock() });
  calls = 0;
  return { store, storage, heal: () => (calls = -Infinity) };
}

async function crashAt({ step, values, before, after }, fault) {
  const { store, storage } = await storeFailingAt(values, { ...fault, lasting: true });
  const confirmed = await store.dispatch(step);
  expect(confirmed ? [after] : [before, after]).toContain(await onDisk(contentOf(storage)));
}

async function failAt({ step, values, before, after }, fault) {
  const { store, storage, heal } = await storeFailingAt(values, fault);
  if (!(await store.dispatch(step))) {
    expect(shown(store)).toBe(before);
    expect(contentOf(storage)).toEqual(values);
    heal();
    expect(await store.dispatch(step)).toBe(true);
  }
  expect(shown(store)).toBe(after);
  expect(await onDisk(contentOf(storage))).toBe(after);
}

test('over 10,000 crashes and failures, no confirmed change is lost and none is doubled', async () => {
  let faults = 0;
  for (let seed = 1; faults <= 10_000; seed += 1) {
    for (const stage of await rehearse(workload(seed))) {
      for (let nth = 1; nth <= stage.calls; nth += 1) {
        for (const landed of [false, true]) {
          await crashAt(stage, { nth, landed });
          await failAt(stage, { nth, landed });
          faults += 2;
        }
      }
    }
  }
}, 600_000);

test('a reset that is interrupted anywhere leaves everything, or after the next start no key', async () => {
  const steps = [redux.editShot({ id: '1', zone: 1 }), redux.resetEverything()];
  const [, { values, calls, before }] = await rehearse(steps);
  // What a crash can leave: a page's old slot, and a page that the root never came to list.
  const littered = { ...values, 'penalties:shots:0:a': 'old', 'penalties:shots:2:a': 'unlisted' };
  const outcomes = new Set();
  for (let nth = 1; nth <= calls; nth += 1) {
    const { store, storage } = await storeFailingAt(littered, { nth, landed: true, lasting: true });
    await store.dispatch(redux.resetEverything());
    const kept = shown(await openStore(storage)) === before;
    expect(contentOf(storage)).toEqual(kept ? littered : {});
    outcomes.add(kept);
  }
  expect(outcomes.size).toBe(2);
});

test('a reset whose removals failed is finished before anything new is saved', async () => {
  const { store, storage, heal } = await storeFailingAt(await valuesFor(START), {
    nth: 3,
    lasting: true,
  });
  expect(await store.dispatch(redux.resetEverything())).toBe(true);
  heal();
  await store.dispatch(redux.createProfile(START.profile));
  expect([...storage.values.keys()]).toEqual(['penalties:root']);
});

test('a root that landed unconfirmed, and was not repaired, is not taken for a second tab’s', async () => {
  const [{ step, values, after }] = await rehearse([redux.startSession({ pressure: false })]);
  const fault = { nth: 2, landed: true, lasting: true };
  const { store, storage, heal } = await storeFailingAt(values, fault);
  expect(await store.dispatch(step)).toBe(false);
  expect(contentOf(storage)).not.toEqual(values);
  heal();
  expect(await store.dispatch(step)).toBe(true);
  expect(await onDisk(contentOf(storage))).toBe(after);
});

describe.each([
  ['storage that reads back what landed', false],
  ['storage that reads back the last write, landed or not, as iOS does', true],
])('on %s', (_name, caching) => {
  test('the root lands but reports failure, its repair fails, then a different edit crashes', async () => {
    const [first, second] = [1, 2].map((zone) => redux.editShot({ id: String(zone), zone }));
    const [[tried], [next]] = [await rehearse([first]), await rehearse([second])];

    for (let crashAfter = 0; crashAfter <= 5; crashAfter += 1) {
      const disk = memoryStorage(tried.values);
      const cache = new Map();
      // The page, the root and its repair; then the second edit's writes up to the crash.
      const script = ['ok', 'lands', 'fails', ...Array(crashAfter).fill('ok')];
      const storage = intercepted(disk, async ({ method, key, value }, perform) => {
        if (method === 'getItem') return caching && cache.has(key) ? cache.get(key) : perform();
        const turn = script.shift() ?? 'fails';
        cache.set(key, value ?? null);
        if (turn !== 'fails') await perform();
        if (turn !== 'ok') throw new Error('Injected fault');
      });
      const store = await openStore(storage);
      expect(await store.dispatch(first)).toBe(false);
      const allowed = (await store.dispatch(second)) ? [next.after] : [tried.before, tried.after];
      expect(allowed).toContain(await onDisk(contentOf(disk)));
    }
  });
});
