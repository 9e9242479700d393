import { cueOf, findDrill } from '../../content';

/** A drill's { title, cue, purpose }. */
export function drillWords(_t, drillId) {
  const drill = findDrill(drillId);
  return { title: drill.title, cue: cueOf(drill), purpose: drill.purpose };
}
