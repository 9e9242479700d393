import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { DRILL, PRESSURE, createPad, inWords } from '../../test/entryPad';
import { OUTCOMES } from '../records';
import { kicksAfter } from './shotEntryQueue';

const HINTS = [3, 5, 7];

/**
 * A player who keeps their own list of what they tapped, by the rules as the manual gives them.
 * All that they take from the pad is whether it shows a failure, and of which kick.
 */
function createPlayer(fields) {
  const pad = createPad(fields);
  let kicks = [];
  let [lit, lastTap, deadline, timeoutId] = [null, null, null, null];
  const failed = () => pad.view().failedStep;
  const hint = (index) => (fields.drillId ? HINTS[index % HINTS.length] : null);
  const mayCorrect = () =>
    kicks.at(-1)?.id === timeoutId && (!failed() || failed().moment === timeoutId);

  function add(kick) {
    kicks.push({ id: pad.now().moment, ...kick });
    [lit, deadline, timeoutId] = [null, null, kick.timedOut ? pad.now().moment : null];
  }
  const timeOut = () => add({ zone: lit, outcome: 'miss', timedOut: true });

  const moves = {
    pick(zone) {
      if (!failed() || (mayCorrect() && kicks.at(-1).timedOut)) [lit, lastTap] = [zone, null];
      pad.pick(zone);
    },
    tap(outcome, afterMs) {
      const shown = pad.view();
      const wasCorrectable = mayCorrect() && kicks.at(-1).timedOut;
      const { stopwatchMs } = pad.tap(outcome, afterMs).now();
      const isOffered = shown.takesOutcome && (shown.retryOutcome ?? outcome) === outcome;
      if (shown.failedStep && !wasCorrectable) {
        expect(failed() === null).toBe(isOffered);
        if (!isOffered) return;
        expect(inWords(shown.failedStep)).toBe(`${shown.namedZone} ${outcome}`);
        lastTap = { outcome, stopwatchMs };
        return;
      }
      const isLate = deadline !== null && stopwatchMs >= deadline;
      expect(isOffered).toBe(wasCorrectable || !fields.pressure || deadline !== null);
      if (!isOffered) return;
      if (isLate) timeOut();
      const fixed = (wasCorrectable || isLate) && kicks.at(-1);
      const zone = lit ?? (fixed ? (fixed.zone ?? hint(kicks.length - 1)) : hint(kicks.length));
      expect(shown.namedZone).toBe(zone);
      const isDouble = lastTap?.outcome === outcome && stopwatchMs - lastTap.stopwatchMs < 350;
      if (zone === null || isDouble) return;
      if (fixed) kicks.splice(-1, 1, { id: fixed.id, zone, outcome, timedOut: false });
      else add({ zone, outcome, timedOut: false });
      [lit, lastTap] = [null, { outcome, stopwatchMs }];
    },
    ready() {
      if (!fields.pressure) return;
      if (!failed() && deadline === null) {
        [deadline, timeoutId, lastTap] = [pad.now().stopwatchMs + 5000, null, null];
      }
      pad.ready();
    },
    wait() {
      pad.send('timeRanOut');
      if (deadline !== null) timeOut();
    },
    undo() {
      const isRetry = failed()?.type === 'undo' && !(kicks.at(-1)?.id > failed().moment);
      if (deadline === null && !isRetry) [kicks, timeoutId] = [kicks.slice(0, -1), null];
      if (deadline === null && !isRetry && pad.view().kickCount > 0) lastTap = null;
      deadline = null;
      pad.undo();
    },
    discard() {
      if (failed()) kicks = [...pad.shots(), ...kicks.filter(({ id }) => id > failed().moment)];
      pad.send('discarded');
    },
    retry: () => pad.send('retried', {}, 0),
    store: () => pad.storeOne(),
    fail() {
      pad.fail();
      if (failed()) deadline = null;
    },
  };
  return { pad, moves, kicks: () => kicks };
}

const move = (name, ...inputs) => fc.tuple(fc.constant(name), ...inputs);
const anyMove = fc.oneof(
  { weight: 3, arbitrary: move('pick', fc.constantFrom(1, 9)) },
  {
    weight: 5,
    arbitrary: move('tap', fc.constantFrom(...OUTCOMES), fc.constantFrom(0, 200, 6000)),
  },
  { weight: 8, arbitrary: fc.tuple(fc.constantFrom('ready', 'wait', 'store', 'fail')) },
  { weight: 3, arbitrary: fc.tuple(fc.constantFrom('undo', 'retry', 'discard')) },
);

test.each([
  ['a free session', {}],
  ['a drill', DRILL],
  ['a pressure session', PRESSURE],
  ['a pressure drill', { ...DRILL, ...PRESSURE }],
])('in %s a tap stores what its button named, once, and changes no other kick', (_name, kind) => {
  const property = fc.property(fc.array(anyMove, { maxLength: 60, size: 'max' }), (chosen) => {
    const { pad, moves, kicks } = createPlayer({ ...kind, targetZones: HINTS, keptGoing: true });
    for (const [name, ...inputs] of chosen) {
      moves[name](...inputs);
      const onThePad = kicksAfter(pad.entry().queue, pad.shots());
      expect(onThePad.map(inWords).join()).toBe(kicks().map(inWords).join());
    }
    expect(pad.send('retried').store().shots()).toEqual(kicks());
  });
  fc.assert(property, seeded(100));
});
