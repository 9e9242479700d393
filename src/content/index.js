import DRILLS from './drills.json';
import LESSONS from './lessons.json';
import REHEARSAL from './rehearsal.json';

/** REHEARSAL is not among DRILLS: it has no zones of its own, and calls the player's two choices. */
export { DRILLS, LESSONS, REHEARSAL };

export const LESSON_CATEGORIES = ['technique', 'mental', 'goalkeeper'];

/** A drill's instructions are three paragraphs, in this order. */
export const INSTRUCTION_PARTS = ['setUp', 'cue', 'good'];

const WORDS_A_MINUTE = 150;
const EVERY_DRILL = [...DRILLS, REHEARSAL];

export const findDrill = (id) => EVERY_DRILL.find((drill) => drill.id === id) ?? null;
export const findLesson = (id) => LESSONS.find((lesson) => lesson.id === id) ?? null;

export const paragraphsOf = (text) => text.split('\n\n');
export const cueOf = ({ instructions }) =>
  paragraphsOf(instructions)[INSTRUCTION_PARTS.indexOf('cue')];
export const readingMinutes = ({ body }) => Math.ceil(body.split(/\s+/).length / WORDS_A_MINUTE);
