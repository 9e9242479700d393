import decliningForm from './decliningForm';
import predictable from './predictable';
import pressureDrop from './pressureDrop';
import weakZone from './weakZone';

// What each detector provides is set out in docs/extending.md.
export const DETECTORS = [predictable, weakZone, pressureDrop, decliningForm];

export const subjectIdOf = (type, subject) => (subject === null ? type : `${type}-${subject}`);

/** All that an insight can be about, as { id, type, subject }. */
export const SUBJECTS = DETECTORS.flatMap(({ type, subjects }) =>
  subjects.map((subject) => ({ id: subjectIdOf(type, subject), type, subject })),
);

export const findSubject = (subjectId) => SUBJECTS.find(({ id }) => id === subjectId) ?? null;

export const detectorOf = (type) => DETECTORS.find((detector) => detector.type === type);
