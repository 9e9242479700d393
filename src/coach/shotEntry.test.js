import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { createSession } from '../records';
import { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from './shotEntry';

const DRILL = { drillId: 'weak-top-right' };
const PRESSURE = { pressure: true };

/** The machine with a stand-in for storage. Events are a second apart unless told otherwise. */
function createPad(fields) {
  const session = { ...createSession('1', 0, 0), ...fields };
  let [entry, stopwatchMs] = [EMPTY_ENTRY, 0];
  const send = (type, details, afterMs = 1000) => {
    entry = nextEntry(entry, { type, session, stopwatchMs: (stopwatchMs += afterMs), ...details });
    return pad;
  };
  const pad = {
    send,
    pick: (zone) => send('zonePicked', { zone }, 0),
    tap: (outcome, afterMs) => send('outcomeTapped', { outcome }, afterMs),
    ready: () => send('readyTapped', { seconds: 5 }),
    fail: () => (nextStepOf(entry) ? send('stepFailed') : pad),
    storeOne() {
      const { type, zone, outcome, timedOut = false } = nextStepOf(entry) ?? {};
      if (!type) return pad;
      const kept = type === 'log' ? session.shots : session.shots.slice(0, -1);
      session.shots = type === 'undo' ? kept : [...kept, { zone, outcome, timedOut }];
      return send('stepStored', {}, 0);
    },
    store() {
      while (nextStepOf(entry)) pad.storeOne();
      return pad;
    },
    entry: () => entry,
    view: () => describePad(entry, session),
    stored: () =>
      session.shots.map((one) => `${one.zone} ${one.timedOut ? 'timeout' : one.outcome}`),
  };
  return pad;
}

test('an outcome needs a zone, and a doubled tap is not asked for one', () => {
  const pad = createPad().tap('goal');
  expect(pad.entry().isZoneMissing).toBe(true);
  pad.pick(3).tap('goal').tap('goal', 100).store();
  expect([pad.stored(), pad.entry().isZoneMissing]).toEqual([['3 goal'], false]);
});

test('a finishing save never clears a zone picked after it', () => {
  expect(createPad().pick(1).tap('goal').pick(2).store().view().zone).toBe(2);
});

test('a drill logs its hint, counting kicks that wait, and ignores a tap within 600 ms', () => {
  const pad = createPad(DRILL).tap('goal').tap('goal', 599).tap('saved', 1).pick(1).tap('miss', 0);
  expect(pad.store().stored()).toEqual(['3 goal', '5 saved', '1 miss']);
});

test('a complete drill takes no kick until it is kept going', () => {
  const shots = Array(18).fill({ zone: 3, outcome: 'goal' });
  const countAfterTap = (fields) =>
    createPad({ ...DRILL, shots, ...fields })
      .tap('goal')
      .view().kickCount;
  expect([countAfterTap(), countAfterTap({ keptGoing: true })]).toEqual([18, 19]);
});

describe('after a failed write', () => {
  const failed = () => createPad().pick(9).tap('goal').store().pick(3).tap('goal').fail();

  test('no new kick is taken, and the same outcome retries', () => {
    const pad = failed().pick(5).tap('miss').store();
    expect([pad.stored(), pad.view().zone]).toEqual([['9 goal'], 3]);
    expect(pad.tap('goal').store().stored()).toEqual(['9 goal', '3 goal']);
  });

  test.each(['undoTapped', 'discarded'])('%s drops the unsaved kick and no other', (type) => {
    const pad = failed().send(type).store();
    expect([pad.stored(), pad.entry().queue, pad.view().failedStep]).toEqual([
      ['9 goal'],
      [],
      null,
    ]);
  });

  test('kicks behind it wait in order', () => {
    const queued = () => createPad().pick(1).tap('goal').pick(2).tap('miss').fail().store();
    expect(queued().stored()).toEqual([]);
    expect(queued().send('retried').store().stored()).toEqual(['1 goal', '2 miss']);
    expect(queued().send('discarded').store().stored()).toEqual(['2 miss']);
  });

  test('an undo that was waiting behind it takes no stored shot', () => {
    const pad = createPad().pick(9).tap('goal').store().pick(3).tap('goal').send('undoTapped');
    expect(pad.fail().store().stored()).toEqual(['9 goal']);
  });
});

describe('under pressure', () => {
  const timedOut = (fields) =>
    createPad({ ...PRESSURE, ...fields })
      .ready()
      .send('timeRanOut');

  test('outcomes wait for Ready, and the response is timed from it', () => {
    const pad = createPad(PRESSURE).pick(7).tap('miss').ready().tap('goal', 2300);
    expect(pad.entry().queue).toMatchObject([{ zone: 7, outcome: 'goal', responseMs: 2300 }]);
  });

  test('a timeout never takes the hint, but its correction does', () => {
    const pad = timedOut(DRILL).store();
    expect(pad.stored()).toEqual(['null timeout']);
    expect(pad.tap('goal').store().stored()).toEqual(['3 goal']);
    expect(pad.tap('saved').store().stored()).toEqual(['3 saved']);
  });

  test('a correction asks for a zone if there is none, and ends at the next Ready', () => {
    const pad = timedOut().store().tap('goal');
    expect(pad.entry().isZoneMissing).toBe(true);
    expect(pad.pick(4).tap('goal').store().stored()).toEqual(['4 goal']);
    expect(pad.ready().send('countdownCancelled').view().takesOutcome).toBe(false);
  });

  test('a timeout that fails, then Goal, then Retry, is one shot', () => {
    const pad = timedOut(DRILL).fail().tap('goal').fail().send('retried').store();
    expect(pad.stored()).toEqual(['3 goal']);
  });

  test.each([4999, 5000, 5001])('a tap at %i ms that races zero leaves one shot', (afterMs) => {
    const pad = createPad(PRESSURE).pick(7).ready().tap('goal', afterMs).send('timeRanOut');
    expect(pad.store().stored()).toEqual(['7 goal']);
  });
});

test('while the session is ending no kick is taken', () => {
  expect(createPad().send('endingBegan').pick(1).tap('goal').entry().queue).toEqual([]);
});

test('whatever happens, the kicks that the pad counts are those that end up stored', () => {
  const moves = [
    (pad) => pad.pick(4),
    (pad) => pad.tap('goal'),
    (pad) => pad.tap('miss', 100),
    (pad) => pad.ready(),
    (pad) => pad.fail(),
    (pad) => pad.storeOne(),
    ...['timeRanOut', 'undoTapped', 'retried', 'discarded'].map((type) => (pad) => pad.send(type)),
  ];
  const kinds = fc.constantFrom({}, DRILL, PRESSURE, { ...DRILL, ...PRESSURE });
  const anyMoves = fc.array(fc.constantFrom(...moves), { maxLength: 60, size: 'max' });
  const property = fc.property(kinds, anyMoves, (fields, chosen) => {
    const pad = chosen.reduce((one, move) => move(one), createPad(fields));
    const { kickCount } = pad.view();
    expect(pad.send('retried').store().stored()).toHaveLength(kickCount);
    expect(pad.stored().filter((kick) => /null (goal|miss)/.test(kick))).toEqual([]);
  });
  fc.assert(property, seeded(500));
});
