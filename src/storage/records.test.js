import * as fc from 'fast-check';

import { seeded } from '../../test/arbitraries';
import { dayOf } from '../clock';
import { decodePage, decodeRoot, encodePage } from './format';
import { shotLog } from './log';
import { sessionCodec, shotCodec, skimShots } from './records';

const id = fc.integer({ min: 1, max: 2 ** 31 - 1 }).map(String);
const time = fc.integer({ min: -(2 ** 31), max: 2 ** 33 }).map((seconds) => seconds * 1000);
const utcOffset = fc.integer({ min: -840, max: 840 });
const plain = (shape) => fc.array(fc.record(shape, { noNullPrototype: true }), { maxLength: 30 });

const anyShots = plain({
  id,
  sessionId: id,
  takenAt: time,
  utcOffset,
  zone: fc.option(fc.integer({ min: 1, max: 9 })),
  outcome: fc.constantFrom('goal', 'saved', 'miss'),
  timedOut: fc.boolean(),
  pressure: fc.boolean(),
  drill: fc.boolean(),
  responseMs: fc.option(fc.nat(15_000)),
});
const anySessions = plain({
  id,
  startedAt: time,
  endedAt: time,
  utcOffset,
  drillId: fc.option(fc.string({ unit: 'binary' })),
  pressure: fc.boolean(),
  status: fc.constant('finished'),
});
const CODECS = [
  ['shots', shotCodec, anyShots],
  ['sessions', sessionCodec, anySessions],
];

const anyDamage = fc.record({
  at: fc.nat(),
  cut: fc.nat(4),
  put: fc.string({ maxLength: 3 }),
  truncate: fc.boolean(),
});
function damage(text, { at, cut, put, truncate }) {
  const place = at % text.length;
  return text.slice(0, place) + (truncate ? '' : put + text.slice(place + cut));
}

test.each(CODECS)('%s come back as they went in', (_name, codec, records) => {
  const property = fc.property(records, (items) => {
    const text = codec.pack(items);
    expect(text).not.toContain('\n');
    expect(codec.unpack(text)).toEqual(items);
  });
  fc.assert(property, seeded(300));
});

test.each(CODECS)(
  'damaged %s give as many records as they claim, or a clean error',
  (_name, codec, records) => {
    const texts = fc.oneof(
      fc.string(),
      fc.tuple(records, anyDamage).map(([items, harm]) => damage(codec.pack(items), harm)),
    );
    const property = fc.property(texts, (text) => {
      let unpacked;
      try {
        unpacked = codec.unpack(text);
      } catch (error) {
        return error.problem === 'damaged';
      }
      return unpacked.length === codec.count(text);
    });
    fc.assert(property, seeded(3000));
  },
);

test('a skim gives what unpacking would, or a clean error', () => {
  const property = fc.property(anyShots, anyDamage, (records, harm) => {
    const page = shotLog.pageFromText(shotCodec.pack(records));
    const { shots, days } = skimShots(page);
    expect(records).toMatchObject(shots);
    expect(days).toEqual(records.map(({ takenAt, utcOffset }) => dayOf(takenAt, utcOffset)));
    try {
      skimShots({ ...page, text: damage(page.text, harm) });
    } catch (error) {
      return error.problem === 'damaged';
    }
  });
  fc.assert(property, seeded(1000));
});

test('a stored page gives the right records or none', () => {
  const property = fc.property(anyShots, anyDamage, (shots, harm) => {
    const value = encodePage('shots', 3, shotLog.pageFromText(shotCodec.pack(shots)));
    const damaged = damage(value, harm);
    const page = decodePage('shots', 3, damaged);
    expect(page && shotLog.unpackPage(page)).toEqual(damaged === value ? shots : null);
    expect(decodePage('shots', 4, value)).toBeNull();
  });
  fc.assert(property, seeded(2000));
});

test('no text passes for a root, and a huge claimed count is refused at once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => !decodeRoot(text).whole),
    seeded(500),
  );
  expect(() => shotCodec.unpack('~~~~~~~~~^')).toThrow(/damaged/);
  expect(() => shotCodec.unpack('~'.repeat(100_000))).toThrow(/damaged/);
});
