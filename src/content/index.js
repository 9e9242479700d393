import DRILLS from './drills.json';
import LESSONS from './lessons.json';

export { DRILLS, LESSONS };

export const LESSON_CATEGORIES = ['technique', 'mental', 'goalkeeper'];

/** A drill's instructions are three paragraphs, in this order. */
export const INSTRUCTION_PARTS = ['setUp', 'cue', 'good'];

const WORDS_A_MINUTE = 150;

export const findDrill = (id) => DRILLS.find((drill) => drill.id === id) ?? null;
export const findLesson = (id) => LESSONS.find((lesson) => lesson.id === id) ?? null;

export const paragraphsOf = (text) => text.split('\n\n');
export const readingMinutes = ({ body }) => Math.ceil(body.split(/\s+/).length / WORDS_A_MINUTE);
