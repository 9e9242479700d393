import {
  DRILLS,
  INSTRUCTION_PARTS,
  LESSONS,
  LESSON_CATEGORIES,
  REHEARSAL,
  cueOf,
  findDrill,
  findLesson,
  paragraphsOf,
} from '.';

const EVERY_DRILL = [...DRILLS, REHEARSAL];
const FIELDS = [
  'id',
  'title',
  'instructions',
  'shotCount',
  'pressure',
  'kit',
  'purpose',
  'lessonId',
];
const OPTIONAL_FIELDS = ['targetZones', 'phases', 'cures', 'needsKeeper'];
const LISTS = {
  levels: ['beginner', 'intermediate', 'advanced'],
  feet: ['left', 'right', 'both'],
  goals: ['accuracy', 'placement', 'composure', 'consistency'],
  fixes: ['predictable', 'weak_zone', 'pressure_drop', 'declining_form'],
};
const PLACES = ['top', 'mid', 'low'].flatMap((row) =>
  ['left', 'center', 'right'].map((column) => `${row}-${column}`),
);
const NO_KIT = 'No kit needed.';
const KEEPER = /keeper|\bsav(e|es|ed|ing)\b/i;

const sentencesOf = (text) => text.split(/(?<=[.?!])\s+/);
const wordsOf = (text) => text.split(/\s+/);
const columnOf = (zone) => (zone - 1) % 3;
const textOf = ({ instructions, kit, purpose }) => [instructions, kit, purpose].join('\n\n');

const TEXTS = [
  ...EVERY_DRILL.map((drill) => ({ id: drill.id, text: textOf(drill) })),
  ...LESSONS.map(({ id, body }) => ({ id, text: body })),
];

test('ids and titles are unique', () => {
  for (const items of [EVERY_DRILL, LESSONS])
    for (const key of ['id', 'title'])
      expect(new Set(items.map((item) => item[key])).size).toBe(items.length);
});

test('no two drills share a sentence', () => {
  const sentences = EVERY_DRILL.flatMap((drill) => sentencesOf(textOf(drill))).filter(
    (sentence) => sentence !== NO_KIT,
  );
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) < index)).toEqual([]);
});

describe.each(EVERY_DRILL)('drill $id', (drill) => {
  test('has every field, and no unknown one', () => {
    const required = Object.keys(drill).filter((key) => !OPTIONAL_FIELDS.includes(key));
    expect(required.sort()).toEqual([...FIELDS, ...Object.keys(LISTS)].sort());
    for (const [key, values] of Object.entries(LISTS))
      expect(values).toEqual(expect.arrayContaining(drill[key]));
    expect(typeof drill.pressure).toBe('boolean');
    expect(paragraphsOf(drill.instructions)).toHaveLength(INSTRUCTION_PARTS.length);
    expect(findDrill(drill.id)).toBe(drill);
    expect(findLesson(drill.lessonId)).not.toBeNull();
  });

  test('has a cue that fits on one line', () => {
    expect(cueOf(drill)).toBe(paragraphsOf(drill.instructions)[1]);
    expect(cueOf(drill).length).toBeLessThanOrEqual(44);
  });

  test('names its kit with a substitute, and its purpose, in a sentence each', () => {
    expect(drill.kit).toMatch(/^(No kit needed|[^.]+, or [^.]+)\.$/);
    expect(/\bcones?\b/.test(drill.kit)).toBe(
      /\bcones?\b|\bmark\b|\bgate\b/i.test(drill.instructions),
    );
    expect(drill.purpose).toMatch(/^This drill [^.]+\.$/);
  });

  test('speaks of a keeper only where it is about one', () => {
    const [setUp, cue, good] = paragraphsOf(drill.instructions);
    const needsKeeper = drill.needsKeeper === true;
    expect([drill.title, cue, good].join(' ')).not.toMatch(KEEPER);
    expect(KEEPER.test(setUp)).toBe(needsKeeper);
    expect(KEEPER.test(drill.kit)).toBe(needsKeeper);
    if (!needsKeeper && drill.cures !== 'saves') expect(drill.purpose).not.toMatch(KEEPER);
  });
});

test.each(DRILLS)('drill $id is whole rounds, with at most half in a column', (drill) => {
  const { targetZones, shotCount } = drill;
  expect(targetZones.join()).toMatch(/^[1-9](,[1-9])*$/);
  expect(shotCount % targetZones.length).toBe(0);
  for (const column of [0, 1, 2]) {
    const inColumn = targetZones.filter((zone) => columnOf(zone) === column);
    expect(inColumn.length).toBeLessThanOrEqual(targetZones.length / 2);
  }
});

test.each(DRILLS.filter(({ phases }) => phases))(
  'the phases of $id cover each kick once',
  ({ phases, shotCount }) => {
    expect(phases.length).toBeGreaterThan(1);
    let next = 1;
    for (const { from, to, label } of phases) {
      expect(from).toBe(next);
      expect(to).toBeGreaterThanOrEqual(from);
      expect(label).toMatch(/^.{1,22}$/);
      next = to + 1;
    }
    expect(next - 1).toBe(shotCount);
  },
);

test.each([
  'placement-firm-pass',
  'placement-three-gears',
  'composure-best-of-five',
  'consistency-one-run-up',
  'reset-back-to-basics',
])('%s changes as it goes, so it has phases', (id) => {
  expect(findDrill(id).phases).toBeDefined();
});

describe('one-zone drills', () => {
  test.each(PLACES)('%s has one for misses and one for saves', (place) => {
    const weak = findDrill(`weak-${place}`);
    const { targetZones } = weak;
    const shape = { ...LISTS, goals: [], fixes: ['weak_zone'], targetZones, shotCount: 18 };
    expect(weak).toMatchObject({ ...shape, cures: 'misses' });
    expect(findDrill(`pace-${place}`)).toMatchObject({ ...shape, cures: 'saves' });
    expect(targetZones[0]).toBe(PLACES.indexOf(place) + 1);
    expect(targetZones.map(columnOf).sort()).toEqual([0, 1, 2]);
  });

  test('no other drill has a cure', () => {
    expect(DRILLS.filter(({ cures }) => cures)).toHaveLength(2 * PLACES.length);
  });
});

test('a drill for misses or for form never leads to a goalkeeper lesson', () => {
  const drills = DRILLS.filter(
    ({ cures, fixes }) => cures === 'misses' || fixes.includes('declining_form'),
  );
  for (const { lessonId } of drills) expect(findLesson(lessonId).category).not.toBe('goalkeeper');
});

test('drills with a friend in goal match no goal or insight, since the player may be alone', () => {
  const drills = DRILLS.filter(({ needsKeeper }) => needsKeeper);
  expect(drills.length).toBeGreaterThanOrEqual(2);
  for (const drill of drills) expect(drill).toMatchObject({ goals: [], fixes: [] });
});

test('the rehearsal is ten kicks under pressure, with no zones, and is not listed', () => {
  expect(REHEARSAL).toMatchObject({ id: 'rehearsal', shotCount: 10, pressure: true });
  expect(REHEARSAL).not.toHaveProperty('targetZones');
  expect(DRILLS).not.toContain(REHEARSAL);
});

test('an unknown id finds nothing', () => {
  expect(findDrill('unknown')).toBeNull();
  expect(findLesson('unknown')).toBeNull();
});

test.each(LESSONS)('lesson $id has 150 to 250 words and ends with something to try', (lesson) => {
  expect(Object.keys(lesson).join()).toBe('id,category,title,body,drillId');
  expect(LESSON_CATEGORIES).toContain(lesson.category);
  expect(wordsOf(lesson.body).length).toBeGreaterThanOrEqual(150);
  expect(wordsOf(lesson.body).length).toBeLessThanOrEqual(250);
  expect(paragraphsOf(lesson.body).at(-1)).toMatch(/^Try this: /);
});

test.each(LESSONS.filter(({ drillId }) => drillId !== null))(
  'lesson $id describes the drill that it opens',
  ({ body, drillId }) => {
    const { title, shotCount, pressure, needsKeeper = false } = findDrill(drillId);
    const tryThis = paragraphsOf(body).at(-1);
    expect(tryThis).toContain(`"${title}" is ${shotCount} `);
    expect(tryThis.includes('countdown')).toBe(pressure);
    expect(tryThis.includes('friend in goal')).toBe(needsKeeper);
  },
);

test.each(LESSON_CATEGORIES)('%s has at least four lessons', (category) => {
  expect(LESSONS.filter((lesson) => lesson.category === category).length).toBeGreaterThanOrEqual(4);
});

describe.each(TEXTS)('the text of $id', ({ text }) => {
  test('puts nothing on the goal or out of reach', () => {
    expect(text).not.toMatch(/\b(hang\w*|hung|tie[ds]?|tying|drape\w*|tape\w*|attach\w*)\b/i);
    expect(text).not.toMatch(/\b(bibs?|ropes?|ladders?|(on|from|onto) the (cross)?bar)\b/i);
  });

  test('gives heights that hold for a player of any size', () => {
    expect(text).not.toMatch(/\b(hip|waist|head)[ -](height|high)\b/i);
    for (const [height] of text.matchAll(/\w+ \w+ metres? (under|below) the bar/gi))
      expect(height).toBe('half a metre under the bar');
  });

  test('avoids wording that misleads', () => {
    expect(text).not.toMatch(
      /for a corner|corner (kick|run-up)|line with your standing foot|Settings/,
    );
    if (/(open|natural) side/i.test(text)) expect(text).toContain('across your body');
  });

  test('keeps its sentences short', () => {
    expect(sentencesOf(text).filter((sentence) => wordsOf(sentence).length > 30)).toEqual([]);
  });
});
