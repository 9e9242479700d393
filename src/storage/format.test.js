import * as fc from 'fast-check';

import { contentOf, memoryStorage } from '../../test/adapters';
import { seeded } from '../../test/arbitraries';
import { dataIn, openStore } from '../../test/openStore';
import { OUTCOMES, createSession, createShot } from '../records';
import records from './samples/version-2.records.json';
import stored from './samples/version-2.stored.json';
import { decodeSessionLine, encodeSession } from './sessionLines';

// The samples are what this format stored, and the records in it. They are never regenerated.

test('the sample of format 2 opens whole, and opening it writes nothing', async () => {
  const storage = memoryStorage(stored);
  expect(dataIn(await openStore(storage))).toMatchObject(records);
  expect(contentOf(storage)).toEqual(stored);
});

test('any session comes back from its lines', () => {
  const anyTime = fc.integer({ min: -1e9, max: 5e9 }).map((second) => second * 1000);
  const anyOffset = fc.constantFrom(0, 0, 0, 345, -480);
  const anyKick = fc.record({
    zone: fc.option(fc.integer({ min: 1, max: 9 })),
    outcome: fc.constantFrom(...OUTCOMES),
    timedOut: fc.boolean(),
  });
  const anyShot = fc
    .tuple(fc.nat(2e6), anyTime, anyOffset, anyKick, fc.option(fc.nat(15_000)))
    .map(([id, at, offset, kick, responseMs]) => ({
      ...createShot(id, at, offset, kick),
      responseMs,
    }));
  const anyFields = fc.record({
    endedAt: fc.option(anyTime),
    drillId: fc.option(fc.string({ unit: 'binary' })),
    shots: fc.array(anyShot, { maxLength: 320, size: 'max' }),
  });
  const property = fc.property(anyTime, anyOffset, anyFields, (at, offset, fields) => {
    const session = { ...createSession('7', at, offset), ...fields };
    const parts = encodeSession(session).join('\n').split('\n').map(decodeSessionLine);
    expect({ ...parts[0], shots: parts.flatMap(({ shots }) => shots) }).toEqual(session);
  });
  fc.assert(property, seeded(60));
});
