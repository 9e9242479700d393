import { DRILLS, LESSONS, LESSON_CATEGORIES, REHEARSAL, findDrill, findLesson } from '.';
import { t } from '../../test/translation';
import { LANGUAGES, switchLanguage } from '../i18n';
import {
  drillInstructions,
  drillWords,
  lessonWords,
  phaseLabel,
} from '../screens/parts/contentWords';
import released from '../../test/releasedDrills.json';

const LISTS = {
  levels: ['beginner', 'intermediate', 'advanced'],
  feet: ['left', 'right', 'both'],
  goals: ['accuracy', 'placement', 'composure', 'consistency'],
  fixes: ['predictable', 'weak_zone', 'pressure_drop', 'declining_form'],
  cones: ['left', 'center', 'right', 'runUp'],
};
const FIELDS = ['id', 'targetZones', 'shotCount', 'pressure', 'lessonId', ...Object.keys(LISTS)];
const OPTIONAL_FIELDS = ['phases', 'goalsToWin', 'cures', 'needsKeeper'];
const KEEPER = /keeper|\bsav(e|es|ed|ing)\b/i;

const sentencesOf = (text) => text.split(/(?<=[.?!])\s+/);
const wordsOf = (text) => text.split(/\s+/);
const columnOf = (zone) => (zone - 1) % 3;
const instructionsOf = (drill) => Object.values(drillInstructions(t, drill)).flat().join(' ');
const bodyOf = ({ id }) => [...lessonWords(t, id).paragraphs, lessonWords(t, id).tryThis].join(' ');

afterEach(() => switchLanguage('en'));

test('every drill that was released is still there, as long and under the same name', () => {
  const now = Object.keys(released).map((id) => [
    id,
    [drillWords(t, id).title, findDrill(id).shotCount],
  ]);
  expect(Object.fromEntries(now)).toEqual(released);
});

describe.each(DRILLS)('drill $id', (drill) => {
  const { targetZones, shotCount, phases = [] } = drill;

  test('has every field, and no unknown one', () => {
    const required = Object.keys(drill).filter((key) => !OPTIONAL_FIELDS.includes(key));
    expect(required.sort()).toEqual([...FIELDS].sort());
    for (const [key, values] of Object.entries(LISTS))
      expect(values).toEqual(expect.arrayContaining(drill[key]));
    expect(findDrill(drill.id)).toBe(drill);
    expect(findLesson(drill.lessonId)).not.toBeNull();
  });

  test('is whole rounds and whole phases, with at most half in a column', () => {
    expect(targetZones.join()).toMatch(/^[1-9](,[1-9])*$/);
    expect([shotCount % targetZones.length, shotCount % (phases.length || 1)]).toEqual([0, 0]);
    for (const column of [0, 1, 2]) {
      const inColumn = targetZones.filter((zone) => columnOf(zone) === column);
      expect(inColumn.length).toBeLessThanOrEqual(targetZones.length / 2);
    }
  });

  test('speaks of cones, a keeper, winning and lifting only where it has them', () => {
    const { setUp, cue, good } = drillInstructions(t, drill);
    expect(/\bcones?\b/.test(setUp.join())).toBe(drill.cones.length > 0);
    expect(KEEPER.test(setUp.join())).toBe(drill.needsKeeper === true);
    expect([drillWords(t, drill.id).title, cue, good].join(' ')).not.toMatch(KEEPER);
    expect(/\bwin\b/.test(setUp.join())).toBe(drill.goalsToWin > 0);
    if (targetZones.every((zone) => zone >= 7))
      expect(instructionsOf(drill)).not.toMatch(/\blift\b/i);
  });
});

test('each zone has a drill for misses and one for saves, and no other drill has a cure', () => {
  const cures = DRILLS.filter((drill) => drill.cures).map(
    (drill) => `${drill.cures} ${drill.targetZones[0]}`,
  );
  expect([cures.length, new Set(cures).size]).toEqual([18, 18]);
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
  expect([findDrill('unknown'), findLesson('unknown')]).toEqual([null, null]);
});

test.each(LESSON_CATEGORIES)('%s has at least four lessons', (category) => {
  expect(LESSONS.filter((lesson) => lesson.category === category).length).toBeGreaterThanOrEqual(4);
});

describe.each(Object.keys(LANGUAGES))('in %s', (code) => {
  beforeEach(() => switchLanguage(code));

  test('titles are unique', () => {
    for (const [items, wordsFor] of [
      [DRILLS, drillWords],
      [LESSONS, lessonWords],
    ]) {
      expect(new Set(items.map(({ id }) => wordsFor(t, id).title)).size).toBe(items.length);
    }
  });

  test('cues and phases fit on one line, and instructions in 50 words', () => {
    const tooLong = DRILLS.filter(
      (drill) =>
        drillWords(t, drill.id).cue.length > 40 ||
        drill.phases?.some((phase) => phaseLabel(t, phase).length > 22) ||
        wordsOf(instructionsOf(drill)).length > 50,
    );
    expect(tooLong.map(({ id }) => id)).toEqual([]);
  });

  test('a lesson names the drill that it opens, and its length', () => {
    for (const { id, drillId } of LESSONS.filter((lesson) => lesson.drillId)) {
      const named = new RegExp(
        `"${drillWords(t, drillId).title}" \\w+ ${findDrill(drillId).shotCount} `,
      );
      expect(lessonWords(t, id).tryThis).toMatch(named);
    }
  });
});

test.each(LESSONS)('lesson $id has 150 to 250 words and ends with something to try', (lesson) => {
  expect(LESSON_CATEGORIES).toContain(lesson.category);
  expect(wordsOf(bodyOf(lesson)).length).toBeGreaterThanOrEqual(150);
  expect(wordsOf(bodyOf(lesson)).length).toBeLessThanOrEqual(250);
  expect(lessonWords(t, lesson.id).tryThis).toMatch(/^Try this: /);
});

describe.each([
  ...DRILLS.map((drill) => [
    drill.id,
    `${instructionsOf(drill)} ${drillWords(t, drill.id).purpose}`,
  ]),
  ...LESSONS.map((lesson) => [lesson.id, bodyOf(lesson).replace('Never climb or hang on it.', '')]),
])('the text of %s', (_id, text) => {
  test('puts nothing on the goal or out of reach', () => {
    expect(text).not.toMatch(/\b(hang\w*|hung|tie[ds]?|tying|drape\w*|tape\w*|attach\w*)\b/i);
    expect(text).not.toMatch(/\b(bibs?|ropes?|ladders?|(on|from|onto) the (cross)?bar)\b/i);
  });

  test('gives heights that hold for a player of any size', () => {
    expect(text).not.toMatch(/\b(hip|waist|head)[ -](height|high)\b/i);
    for (const [height] of text.matchAll(/\w+ \w+ metres? (under|below) the bar/gi)) {
      expect(height).toBe('half a metre under the bar');
    }
  });

  test('avoids wording that misleads, and keeps its sentences short', () => {
    expect(text).not.toMatch(
      /for a corner|corner (kick|run-up)|line with your standing foot|Settings/,
    );
    if (/(open|natural) side/i.test(text)) expect(text).toContain('across your body');
    expect(sentencesOf(text).filter((sentence) => wordsOf(sentence).length > 30)).toEqual([]);
  });
});
