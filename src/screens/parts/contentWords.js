import { directionOf, heightOf, ownZoneOf, shootOutsOf } from '../../coach';
import { findDrill } from '../../content';

/** A drill's { title, cue, purpose }. */
export function drillWords(t, drillId) {
  const drill = findDrill(drillId);
  const zone = ownZoneOf(drill);
  if (!zone) return t(`content:drills.${drillId}`, { returnObjects: true });
  const kind = `content:zoneDrills.${drill.cures}`;
  return {
    title: t(`${kind}.title.${zone}`),
    cue: t(`${kind}.cue.${heightOf(zone)}`),
    purpose: t(`${kind}.purpose`, { place: t(`zone.place.${zone}`) }),
  };
}

/** How a drill is done, as the lines of its { setUp, cue, good }. */
export function drillInstructions(t, drill) {
  const { setUp, cue, good } = drillWords(t, drill.id);
  const zone = ownZoneOf(drill);
  if (!zone) return { setUp: [setUp], cue: [cue], good: [good] };
  return {
    setUp: [
      t(`content:zoneDrills.cone.${directionOf(zone)}`),
      t(`content:zoneDrills.aim.${heightOf(zone)}`),
    ],
    cue: [cue],
    good: [t(`content:zoneDrills.${drill.cures}.good.${heightOf(zone)}`)],
  };
}

export const phaseLabel = (t, phase) => t(`content:phases.${phase.name}`);

/** Who won, for a session that completed a drill of shoot-outs. Otherwise null. */
export function whoWon(t, session) {
  const shootOuts = shootOutsOf(session);
  return shootOuts && t(`drill.winner.${shootOuts.winner}`, shootOuts);
}

/** A lesson's { title, paragraphs, tryThis }. */
export const lessonWords = (t, lessonId) =>
  t(`content:lessons.${lessonId}`, { returnObjects: true });
