import { DRILLS, INSTRUCTION_PARTS, LESSONS, LESSON_CATEGORIES, paragraphsOf } from '.';

test('ids are unique', () => {
  for (const items of [DRILLS, LESSONS])
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
});

test.each(DRILLS)('drill $id is complete, and names the target rather than the keeper', (drill) => {
  expect(Object.keys(drill).join()).toBe(
    'id,title,instructions,targetZones,shotCount,pressure,levels,feet,goals,fixes',
  );
  expect(paragraphsOf(drill.instructions)).toHaveLength(INSTRUCTION_PARTS.length);
  expect(drill.instructions).not.toMatch(/keeper/i);
  expect(drill.targetZones.join('')).toMatch(/^[1-9]+$/);
  expect(drill.shotCount % drill.targetZones.length).toBe(0);
});

test.each(LESSONS)('lesson $id has 150 to 250 words and ends with something to try', ({ body }) => {
  const words = body.split(/\s+/).length;
  expect(words).toBeGreaterThanOrEqual(150);
  expect(words).toBeLessThanOrEqual(250);
  expect(paragraphsOf(body).at(-1)).toMatch(/^Try this: /);
});

test.each(LESSON_CATEGORIES)('%s has at least four lessons', (category) => {
  expect(LESSONS.filter((lesson) => lesson.category === category).length).toBeGreaterThanOrEqual(4);
});
