import { DRILL, PRESSURE, createPad } from '../../test/entryPad';

test('an outcome needs a zone, and a doubled tap is not asked for one', () => {
  const pad = createPad().tap('goal');
  expect(pad.view().isZoneMissing).toBe(true);
  pad.pick(3).tap('goal').tap('goal', 100).store();
  expect([pad.stored(), pad.view().isZoneMissing]).toEqual([['3 goal'], false]);
});

test('a finishing save never clears a zone picked after it', () => {
  expect(createPad().pick(1).tap('goal').pick(2).store().view().litZone).toBe(2);
});

test('while the session is ending no kick is taken', () => {
  expect(createPad().send('endingBegan').pick(1).tap('goal').entry().queue).toEqual([]);
});

describe('a drill', () => {
  test('logs its hint, counting kicks that wait, unless a zone is picked', () => {
    const pad = createPad(DRILL).tap('goal').tap('saved').pick(1).tap('saved', 0);
    expect(pad.store().stored()).toEqual(['3 goal', '5 saved', '1 saved']);
  });

  test.each([
    ['goal', 349, ['3 goal']],
    ['goal', 350, ['3 goal', '5 goal']],
    ['miss', 0, ['3 goal', '5 miss']],
  ])('stores Goal, then %s after %i ms, as %j', (outcome, afterMs, stored) => {
    expect(createPad(DRILL).tap('goal').tap(outcome, afterMs).store().stored()).toEqual(stored);
  });

  test('that is complete takes no kick until it is kept going', () => {
    const shots = Array(18).fill({ zone: 3, outcome: 'goal' });
    const countAfterTap = (fields) =>
      createPad({ ...DRILL, shots, ...fields })
        .tap('goal')
        .view().kickCount;
    expect([countAfterTap(), countAfterTap({ keptGoing: true })]).toEqual([18, 19]);
  });
});

describe('after a failed write', () => {
  const failed = () => createPad().pick(9).tap('goal').store().pick(3).tap('goal').fail();

  test('no new kick is taken, and the same outcome retries', () => {
    const pad = failed().pick(5).tap('miss').store();
    expect([pad.stored(), pad.view().litZone]).toEqual([['9 goal'], 3]);
    expect(pad.tap('goal').store().stored()).toEqual(['9 goal', '3 goal']);
  });

  test('a doubled retry stores one shot, even with the next zone picked already', () => {
    const drill = createPad(DRILL).tap('goal').fail();
    const picked = createPad().pick(3).tap('goal').pick(1).fail();
    for (const pad of [drill, picked]) {
      expect(pad.tap('goal').store().tap('goal', 100).store().stored()).toEqual(['3 goal']);
    }
  });

  test.each(['undoTapped', 'discarded'])('%s drops the unsaved kick and no other', (type) => {
    const pad = failed().send(type).store();
    expect([pad.stored(), pad.entry()]).toMatchObject([['9 goal'], { queue: [], failure: null }]);
  });

  test('kicks behind it wait in order', () => {
    const queued = () => createPad().pick(1).tap('goal').pick(2).tap('miss').fail().store();
    expect(queued().stored()).toEqual([]);
    expect(queued().send('retried').store().stored()).toEqual(['1 goal', '2 miss']);
    expect(queued().send('discarded').store().stored()).toEqual(['2 miss']);
  });

  test('an undo that was waiting behind it takes no stored shot', () => {
    const pad = createPad().pick(9).tap('goal').store().pick(3).tap('goal').undo();
    expect(pad.fail().store().stored()).toEqual(['9 goal']);
  });

  test.each([
    [false, ['9 goal', '3 goal']],
    [true, ['9 goal']],
  ])('an ending with discardsUnsaved %s stores %j', (discardsUnsaved, stored) => {
    expect(failed().send('endingBegan', { discardsUnsaved }).store().stored()).toEqual(stored);
  });
});

describe('an Undo that fails', () => {
  const undone = () => createPad().pick(8).tap('goal').pick(9).tap('goal').store().undo();

  test.each([
    ['retried', ['8 goal', '1 miss']],
    ['discarded', ['8 goal', '9 goal', '1 miss']],
  ])('holds up the kick behind it until it is %s', (type, stored) => {
    const pad = undone().pick(1).tap('miss').fail().store();
    expect([pad.stored(), pad.view().failedStep.type]).toEqual([['8 goal', '9 goal'], 'undo']);
    expect(pad.send(type).store().stored()).toEqual(stored);
  });

  test('is retried by Undo, which takes no second shot', () => {
    expect(undone().fail().undo().store().stored()).toEqual(['8 goal']);
  });

  test('is over once its shot is deleted in the editor', () => {
    const pad = undone().fail();
    pad.edit((shots) => shots.slice(0, 1));
    expect([pad.entry().failure, pad.store().stored()]).toEqual([null, ['8 goal']]);
  });
});

describe('under pressure', () => {
  test('outcomes wait for Ready, and the response is timed from it', () => {
    const pad = createPad(PRESSURE).pick(7).tap('miss').ready().tap('goal', 2300);
    expect(pad.entry().queue).toMatchObject([{ zone: 7, outcome: 'goal', responseMs: 2300 }]);
  });

  test('Undo only stops a running countdown', () => {
    const pad = createPad(PRESSURE).pick(7).ready().tap('goal').store().ready().undo().store();
    expect([pad.stored(), pad.view().countdown]).toEqual([['7 goal'], null]);
  });

  test.each([4999, 5000, 5001])('a tap at %i ms that races zero leaves one shot', (afterMs) => {
    const pad = createPad(PRESSURE).pick(7).ready().tap('goal', afterMs).send('timeRanOut');
    expect(pad.store().stored()).toEqual(['7 goal']);
  });
});

describe('after a timeout', () => {
  function timedOut(zone, fields) {
    const pad = createPad({ ...PRESSURE, ...fields });
    return (zone ? pad.pick(zone) : pad).ready().send('timeRanOut');
  }

  test('one outcome corrects it, and the next waits for Ready, after a restart too', () => {
    const restarted = (pad) => createPad({ ...PRESSURE, shots: pad.store().shots() });
    for (const pause of [(pad) => pad, restarted]) {
      const pad = pause(pause(timedOut(7)).tap('goal'));
      expect(pad.pick(9).tap('miss').store().stored()).toEqual(['7 goal']);
    }
  });

  test.each([
    ['the lit zone', { own: 7, lit: 9, fields: DRILL }, 9],
    ['its own zone', { own: 7, fields: DRILL }, 7],
    ['its hint, which the timeout never took', { own: null, fields: DRILL }, 3],
  ])('the correction names and takes %s', (_name, { own, lit, fields }, zone) => {
    const pad = timedOut(own, fields).store();
    if (lit) pad.pick(lit);
    expect([pad.stored(), pad.view().namedZone]).toEqual([[`${own} timeout`], zone]);
    expect([pad.tap('goal').store().stored(), pad.view().litZone]).toEqual([
      [`${zone} goal`],
      null,
    ]);
  });

  test('a correction asks for a zone if there is none', () => {
    const pad = timedOut().store().tap('goal');
    expect(pad.view().isZoneMissing).toBe(true);
    expect(pad.pick(4).tap('goal').store().stored()).toEqual(['4 goal']);
  });

  test('the next Ready ends the offer, even if its kick is undone', () => {
    const pad = timedOut(7).ready().send('countdownCancelled');
    expect(pad.view().takesOutcome).toBe(false);
    expect(pad.ready().send('timeRanOut').undo().view().takesOutcome).toBe(false);
  });

  test('that is refused, Goal makes it one unsaved goal, which Miss does not store', () => {
    const pad = timedOut(7).fail().tap('goal').fail().tap('miss').store();
    expect([pad.stored(), pad.entry().queue.length]).toEqual([[], 1]);
    expect(pad.view()).toMatchObject({ retryOutcome: 'goal', namedZone: 7 });
    expect(pad.tap('goal').store().stored()).toEqual(['7 goal']);
  });

  test('that is refused, Retry stores the timeout and Miss a miss', () => {
    expect(timedOut(7).fail().send('retried').store().stored()).toEqual(['7 timeout']);
    expect(timedOut(7).fail().tap('miss').store().stored()).toEqual(['7 miss']);
  });
});
