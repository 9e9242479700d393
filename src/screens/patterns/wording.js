import { measureInSession } from '../../coach';
import decliningForm from './decliningForm';
import { fractionMeter } from './fractionMeter';
import predictable from './predictable';
import pressureDrop from './pressureDrop';
import weakZone from './weakZone';

// How each type of insight is put into words and pictures: see docs/insights.md.
const PATTERNS = {
  predictable,
  weak_zone: weakZone,
  pressure_drop: pressureDrop,
  declining_form: decliningForm,
};

export const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

/** Gives `say(key, values)`, which reads a pattern's strings with its subject's names filled in. */
export function speakerFor(t, { type, subject }, values) {
  const names = PATTERNS[type].names?.(t, subject);
  return (key, more) => t([`patterns.${type}.${key}`, key], { ...names, ...values, ...more });
}

/** All that any screen shows of an insight. */
export function describeInsight(t, insight) {
  const { type, subject, strength, detail } = insight;
  const { cause, isRecent } = detail;
  const pattern = PATTERNS[type];
  const context = isRecent ? 'recent' : undefined;
  const say = speakerFor(t, insight, { ...pattern.numbers(detail), context });

  // Over a long record the gap may be far beyond luck. It is only the recent shots that are unsure.
  const hasOlderShots = detail.lately?.shots < detail.allTime?.shots;

  function explain() {
    if (strength === 'better') return say('better');
    if (cause) return say(`${cause}.explanation`);
    return joinSentences([say('explanation'), pattern.diagnosis?.(detail, t)]);
  }

  return {
    title: say(cause ? `${cause}.headline` : 'title'),
    headline: say(cause ? `${cause}.headline` : 'headline'),
    evidence: say('evidence'),
    because: say('because'),
    explanation: explain(),
    note: joinSentences([
      strength === 'early' &&
        !cause &&
        t(hasOlderShots ? 'insights.notSureLately' : 'insights.couldBeLuck'),
      pattern.note(detail, say),
    ]),
    picture: { ...pattern.picture(subject), color: strength === 'better' ? 'good' : 'weak' },
    meters: pattern.meters(insight, say, t),
  };
}

/** All that any screen shows of a follow-up. With a `sessionId`, its title says what that added. */
export function describeFollowUp(t, followUp, sessionId) {
  const { type, before, since, verdict, lean, shotsNeeded, against, leavesShotsOut } = followUp;
  const say = speakerFor(t, followUp);
  const meter = (name, measure, color) =>
    fractionMeter(t(`followUp.${name}`), measure, color, say('followUp.measure', measure));
  const inSession = sessionId && measureInSession(followUp, sessionId);

  function judge() {
    if (verdict === 'unchanged') return say(`followUp.unchanged.${lean}`);
    if (verdict !== 'tooEarly') return say(`followUp.${verdict}`);
    return joinSentences([
      since.shots > 0 && say(`followUp.soFar.${lean}`),
      say('followUp.needs', { count: shotsNeeded }),
    ]);
  }

  return {
    title: inSession?.shots > 0 ? say('followUp.inSession', inSession) : say('followUp.title'),
    meters: [meter('before', before, 'savedBar'), meter('since', since, 'primary')],
    verdict: judge(),
    note: against
      ? leavesShotsOut && t(`followUp.onlyAgainst.${against}`)
      : say('followUp.counted'),
    checkingSession: PATTERNS[type].checkingSession,
  };
}
