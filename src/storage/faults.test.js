import { dataFor, valuesFor } from '../../scripts/seeding';
import { contentOf, faultyStorage, intercepted, memoryStorage } from '../../test/adapters';
import { runs } from '../../test/arbitraries';
import {
  evenKicks,
  historyWith,
  pickFrom,
  randomHistory,
  randomFrom,
  session,
} from '../../test/histories';
import {
  dataIn,
  openStore,
  sessionsIn,
  storeEnd,
  storeShot,
  storeStart,
  storeUndo,
} from '../../test/openStore';
import { expectWriteFailures } from '../../test/quietConsole';
import { TODAY } from '../../test/shots';
import * as redux from '../redux';
import { createEngine } from './engine';

expectWriteFailures();

// A session of two lines, a page that is nearly full, and an open session about to need a second line.
const START = dataFor(
  historyWith([
    session(evenKicks(160, 100), { daysAgo: 3 }),
    ...Array.from({ length: 30 }, () =>
      session(evenKicks(2, 1), { daysAgo: 1, drillId: 'x'.repeat(80) }),
    ),
    session(evenKicks(149, 100), { open: true }),
  ]),
);

/** Each step is made from the data as it then is. */
function workload(seed) {
  const random = randomFrom(seed);
  const any = (items) => pickFrom(random, items);
  const anySession = (data) => any(sessionsIn(data).filter(({ shots }) => shots.length > 0));
  const anyShot = (data) => {
    const { id, shots } = anySession(data);
    return { sessionId: id, shotId: any(shots).id };
  };
  const kick = () => ({ zone: any([1, 5, 9]), outcome: any(['goal', 'miss']) });
  const start = () => storeStart({ pressure: random() < 0.5, day: TODAY - any([0, 9]) });
  const whileOpen = (make) => (data) => (data.openSession ? make() : start());
  const shot = whileOpen(() => storeShot(kick()));
  const makers = [
    ...Array(3).fill(shot),
    whileOpen(storeUndo),
    start,
    (data) => redux.editShot({ ...anyShot(data), zone: 2, outcome: 'saved' }),
    (data) => redux.deleteShot(anyShot(data)),
    (data) => redux.deleteSession(anySession(data).id),
    (data) => redux.moveSession({ sessionId: anySession(data).id, day: TODAY - 20 }),
    (data) => redux.addForgottenShot({ sessionId: anySession(data).id, ...kick() }),
    () => redux.editProfile({ dailyTarget: any([5, 30, 55]) }),
  ];
  const steps = Array.from({ length: 24 }, () => any(makers));
  const ending = [storeEnd, redux.resetEverything, () => redux.createProfile(START.profile)];
  return [shot, shot, ...steps, ...ending];
}

const print = (data) => JSON.stringify(Object.entries(data).sort());
const shown = (store) => print(dataIn(store));
const onDisk = async (values) => print((await createEngine(memoryStorage(values)).getItem()).data);

/** Runs a workload with no faults, keeping what was stored and shown before each step. */
async function rehearse(makers) {
  const storage = memoryStorage(await valuesFor(START));
  let calls = 0;
  const counted = intercepted(storage, (_call, perform) => ((calls += 1), perform()));
  const store = await openStore(counted);
  const stages = [];
  for (const make of makers) {
    const stage = { step: make(dataIn(store)), values: contentOf(storage), before: shown(store) };
    calls = 0;
    expect(await store.dispatch(stage.step)).toBe(true);
    stages.push({ ...stage, calls, after: shown(store) });
  }
  return stages;
}

async function storeFailingAt(values, fault) {
  const storage = faultyStorage(values, fault);
  const store = await openStore(storage);
  storage.arm();
  return { store, storage };
}

async function crashAt({ step, values, before, after }, fault) {
  const { store, storage } = await storeFailingAt(values, { ...fault, lasting: true });
  const confirmed = await store.dispatch(step);
  expect(confirmed ? [after] : [before, after]).toContain(await onDisk(contentOf(storage)));
}

async function failAt({ step, values, before, after }, fault) {
  const { store, storage } = await storeFailingAt(values, fault);
  if (!(await store.dispatch(step))) {
    expect(shown(store)).toBe(before);
    expect(contentOf(storage)).toEqual(values);
    storage.heal();
    expect(await store.dispatch(step)).toBe(true);
  }
  expect(shown(store)).toBe(after);
  expect(await onDisk(contentOf(storage))).toBe(after);
}

test('over many crashes and failures, no confirmed change is lost and none is doubled', async () => {
  let faults = 0;
  for (let seed = 1; faults <= runs(500, 10_000); seed += 1) {
    for (const stage of await rehearse(workload(seed))) {
      // A reset's search for keys is a long run of reads that are all alike.
      for (let nth = 1; nth <= stage.calls; nth += nth > 4 && nth < stage.calls - 20 ? 9 : 1) {
        for (const landed of [false, true]) {
          await crashAt(stage, { nth, landed });
          await failAt(stage, { nth, landed });
          faults += 2;
        }
      }
    }
  }
}, 600_000);

describe('a kill and then damage', () => {
  const ROOT = 'penalties:root';
  const finishedShots = (data) =>
    data.finishedSessions
      .flatMap(({ shots }) => shots)
      .map(({ id, zone }) => `${id}:${zone}`)
      .join();
  const HARMS = {
    'one character of the root': (root) => `#${root.slice(1)}`,
    'the whole root': () => '?',
  };
  async function readAfter(harm, values) {
    const storage = memoryStorage({ ...values, [ROOT]: harm(values[ROOT]) });
    return finishedShots((await createEngine(storage).carryOn((data) => data)).data);
  }

  // Each of these lengthens a line until it has to change page.
  test.each([
    ['a deletion', redux.deleteShot({ sessionId: '1', shotId: 5 })],
    ['a forgotten kick', redux.addForgottenShot({ sessionId: '1', zone: 2, outcome: 'goal' })],
  ])('neither loses a shot nor brings back %s that was never committed', async (_name, step) => {
    const values = await valuesFor(dataFor(randomHistory({ shots: 2000 })));
    const before = finishedShots(dataIn(await openStore(memoryStorage(values))));
    for (let nth = 1, isDone = false; !isDone; nth += 1) {
      const { store, storage } = await storeFailingAt(values, { nth, lasting: true });
      isDone = (await store.dispatch(step)) && !storage.values.has('penalties:pending');
      const killed = contentOf(storage);
      const restarted = memoryStorage(killed);
      const later = await openStore(restarted);
      const committed = finishedShots(dataIn(later));
      for (const more of [storeStart({}), storeShot({ zone: 1, outcome: 'goal' }), storeEnd()]) {
        await later.dispatch(more);
      }
      for (const harm of Object.values(HARMS)) {
        expect(isDone ? [committed] : [before, committed]).toContain(await readAfter(harm, killed));
        expect(await readAfter(harm, contentOf(restarted))).toBe(finishedShots(dataIn(later)));
      }
    }
  });
});

test('a reset that is interrupted anywhere leaves everything, or after the next start no key', async () => {
  const [{ values, calls, before }] = await rehearse([redux.resetEverything]);
  // What a crash can leave: a page's old slot, a page that no root came to list, a page of format 1.
  const littered = {
    ...values,
    'penalties:page:0:b': 'old',
    'penalties:page:5:a': 'unlisted',
    'penalties:shots:3:b': 'migrated',
  };
  const outcomes = new Set();
  for (let nth = 1; nth <= calls + 40; nth += 1) {
    const { store, storage } = await storeFailingAt(littered, { nth, landed: true, lasting: true });
    await store.dispatch(redux.resetEverything());
    storage.heal();
    const kept = shown(await openStore(storage)) === before;
    expect(contentOf(storage)).toEqual(kept ? littered : {});
    outcomes.add(kept);
  }
  expect(outcomes).toContain(false);
});

test('a reset whose removals failed is finished before anything new is saved', async () => {
  const { store, storage } = await storeFailingAt(await valuesFor(START), {
    nth: 3,
    lasting: true,
  });
  expect(await store.dispatch(redux.resetEverything())).toBe(true);
  storage.heal();
  await store.dispatch(redux.createProfile(START.profile));
  expect([...storage.values.keys()].sort()).toEqual(['penalties:reserve', 'penalties:root']);
});

test('a root that landed unconfirmed, and was not repaired, is not taken for a second tab’s', async () => {
  const [{ step, values, after }] = await rehearse([() => redux.editProfile({ foot: 'left' })]);
  const { store, storage } = await storeFailingAt(values, { nth: 2, landed: true, lasting: true });
  expect(await store.dispatch(step)).toBe(false);
  expect(contentOf(storage)).not.toEqual(values);
  storage.heal();
  expect(await store.dispatch(step)).toBe(true);
  expect(await onDisk(contentOf(storage))).toBe(after);
});

describe.each([
  ['storage that reads back what landed', false],
  ['storage that reads back the last write, landed or not, as iOS does', true],
])('on %s', (_name, caching) => {
  test('the root lands but reports failure, its repair fails, then a different edit crashes', async () => {
    const [first, second] = [1, 2].map((zone) =>
      redux.editShot({ sessionId: '1', shotId: zone, zone }),
    );
    const [[tried], [next]] = [await rehearse([() => first]), await rehearse([() => second])];

    for (let crashAfter = 0; crashAfter <= 7; crashAfter += 1) {
      const disk = memoryStorage(tried.values);
      const cache = new Map();
      // The list of pages, the page, the root and its repair; then the second edit's writes.
      const script = ['ok', 'ok', 'lands', 'fails', ...Array(crashAfter).fill('ok')];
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
