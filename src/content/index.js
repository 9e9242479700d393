import namedDrills from './drills.json';
import LESSONS from './lessons.json';
import rehearsal from './rehearsal.json';
import zoneDrills from './zoneDrills.json';

// These are the facts of drills and lessons. Their words are in one file for each language.

const DRILL_DEFAULTS = {
  pressure: false,
  levels: ['beginner', 'intermediate', 'advanced'],
  feet: ['left', 'right', 'both'],
  goals: [],
  fixes: [],
  cones: [],
};

/** A drill names its phases, and they share its kicks equally. */
function splitIntoPhases(names, shotCount) {
  const kicks = shotCount / names.length;
  return names.map((name, index) => ({ name, from: index * kicks + 1, to: (index + 1) * kicks }));
}

const completeDrill = ({ phases, ...facts }) => ({
  ...DRILL_DEFAULTS,
  ...facts,
  ...(phases && { phases: splitIntoPhases(phases, facts.shotCount) }),
});

const drillsOfEachZone = Object.entries(zoneDrills.kinds).flatMap(([kind, kindFacts]) =>
  Object.entries(zoneDrills.places).map(([place, placeFacts]) => ({
    id: `${kind}-${place}`,
    ...zoneDrills.shared,
    ...kindFacts,
    ...placeFacts,
  })),
);

export const DRILLS = [...namedDrills, ...drillsOfEachZone].map(completeDrill);

/** REHEARSAL is not among DRILLS: it has no zones of its own, and calls the player's two choices. */
export const REHEARSAL = completeDrill(rehearsal);

export { LESSONS };
export const LESSON_CATEGORIES = ['technique', 'mental', 'goalkeeper'];
export const WARM_UP_LESSON_ID = 'warming-up';

const DRILLS_BY_ID = new Map([...DRILLS, REHEARSAL].map((drill) => [drill.id, drill]));

export const findDrill = (id) => DRILLS_BY_ID.get(id) ?? null;
export const findLesson = (id) => LESSONS.find((lesson) => lesson.id === id) ?? null;
