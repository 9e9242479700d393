import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { evenKicks } from '../../test/histories';
import { recordsFrom } from '../../test/shots';
import { PAGE_SIZE, shotLog, shotSpanOf } from './log';

const SHOTS = recordsFrom(evenKicks(4 * PAGE_SIZE, 600)).map((shot, index) => ({
  ...shot,
  sessionId: String(1 + Math.floor(index / 70)),
}));

test('a log behaves like an array, whatever is cut from it', () => {
  const edge = fc
    .tuple(fc.nat(4), fc.integer({ min: -1, max: 1 }))
    .map(([pages, off]) => Math.max(0, pages * PAGE_SIZE + off));
  const place = fc.oneof(edge, fc.nat(1000));
  const property = fc.property(
    place,
    fc.array(fc.tuple(place, fc.oneof(fc.nat(2), place))),
    (length, cuts) => {
      const model = SHOTS.slice(0, length);
      let log = model.reduce(shotLog.append, shotLog.empty);
      for (const [start, span] of cuts) {
        const from = Math.min(start, model.length);
        log = shotLog.splice(log, from, Math.min(from + span, model.length));
        model.splice(from, span);
      }
      expect(shotLog.count(log)).toBe(model.length);
      expect(shotLog.slice(log, 0, Infinity)).toEqual(model);
      for (const { id, sessionId } of SHOTS.filter((_, index) => index % 50 <= 1)) {
        expect(shotLog.find(log, id)?.position ?? -1).toBe(
          model.findIndex((shot) => shot.id === id),
        );
        const { from, to } = shotSpanOf(log, sessionId);
        expect(model.slice(from, to).map((shot) => shot.id)).toEqual(
          model.filter((shot) => shot.sessionId === sessionId).map((shot) => shot.id),
        );
      }
    },
  );
  fc.assert(property, seeded(80));
});
