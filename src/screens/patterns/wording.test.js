import * as fc from 'fast-check';

import { anyShots, runs, seeded } from '../../../test/arbitraries';
import { PROFILE } from '../../../test/histories';
import { TODAY, sessionsFrom } from '../../../test/shots';
import { t } from '../../../test/translation';
import { historyOf, listFollowUps, reviewInsights } from '../../coach';
import { SUBJECTS } from '../../coach/detectors';
import { LANGUAGES, switchLanguage } from '../../i18n';
import { describeFollowUp, describeInsight } from './wording';

const UNFINISHED = /\{\{|undefined|null|NaN| {2}| [.,%]|\b0 of 0/;
const CLAIMS_A_RISE = /Better: you score more|Higher|go there more/;
const CLAIMS_A_FALL = /Worse: you score less|Lower|go there less/;

const rateOf = ({ goals, shots }) => goals / shots;

/** A random history in which some sessions were drills for random subjects. */
const anyHistory = fc
  .tuple(anyShots, fc.array(fc.tuple(fc.nat(), fc.constantFrom(...SUBJECTS)), { minLength: 6 }))
  .map(([shots, drills]) => {
    // Sessions of a dozen shots, each in the conditions of its first.
    const sessions = sessionsFrom(
      shots.map(({ zone, outcome, timedOut }, index) => ({
        ...shots[index - (index % 12)],
        ...{ id: index + 1, zone, outcome, timedOut },
      })),
    );
    for (const [place, { id }] of sessions.length > 0 ? drills : []) {
      Object.assign(sessions[place % sessions.length], { subjectId: id, drillId: 'zones-compass' });
    }
    return historyOf(sessions);
  });

afterEach(() => switchLanguage('en'));

test('no verdict disagrees with the numbers beside it', () => {
  const verdictsSeen = new Set();
  const property = fc.property(anyHistory, (history) => {
    for (const followUp of listFollowUps(history, TODAY, {})) {
      const { before, since } = followUp;
      const { title, line, verdict, setAside } = describeFollowUp(t, followUp);
      verdictsSeen.add(followUp.verdict);
      expect([title, line, verdict, setAside ?? 'None'].join(' ')).not.toMatch(UNFINISHED);
      if (CLAIMS_A_RISE.test(verdict)) expect(rateOf(since)).toBeGreaterThan(rateOf(before));
      if (CLAIMS_A_FALL.test(verdict)) expect(rateOf(since)).toBeLessThan(rateOf(before));
      expect(verdict.startsWith(`${18 - since.shots} more`)).toBe(since.shots < 18);
      expect(verdict).not.toMatch(/drill/i);
    }
  });
  fc.assert(property, seeded(runs(150, 600)));
  expect(verdictsSeen.size).toBe(4);
});

test('an insight gives the same score wherever it shows, and an early sign says "may"', () => {
  const typesSeen = new Set();
  const property = fc.property(anyHistory, (history) => {
    for (const insight of reviewInsights(
      { known: [], shotsChangedOn: TODAY },
      history,
      PROFILE,
      TODAY,
    )) {
      const { title, headline, evidence, explanation, why } = describeInsight(t, insight);
      const { goals, shots } = insight.detail.count;
      typesSeen.add(insight.type);
      for (const text of [evidence, explanation, why]) {
        expect(text).toMatch(new RegExp(`\\b${goals} of (your last )?${shots}\\b`));
      }
      for (const text of [title, headline])
        expect(/ may /.test(text)).toBe(insight.strength === 'early');
    }
  });
  fc.assert(property, seeded(runs(80, 300)));
  expect(typesSeen.size).toBe(4);
});

const CONDITIONS = ['timeouts', 'keeper', 'emptyGoal'];
const COUNTDOWNS = ['countdown', 'noCountdown'];
const KINDS = {
  predictable: { strengths: [], causes: ['drills'] },
  weak_zone: { strengths: ['better'], causes: [...CONDITIONS, ...COUNTDOWNS] },
  pressure_drop: { strengths: ['better'], causes: CONDITIONS },
  declining_form: { strengths: [], causes: [...CONDITIONS, ...COUNTDOWNS, 'targets'] },
};

test.each(Object.keys(LANGUAGES))(
  'in %s, every subject has words for each strength, cause and verdict',
  (code) => {
    switchLanguage(code);
    const count = { shots: 20, goals: 5, saved: 9, missed: 6, wrongZone: 0, timedOut: 2 };
    const texts = SUBJECTS.flatMap((subject) => {
      const { strengths, causes } = KINDS[subject.type];
      const insights = [
        ...['clear', 'early', ...strengths].map((strength) => [strength, null]),
        ...causes.map((cause) => ['early', cause]),
      ].map(([strength, cause]) => ({
        ...subject,
        strength,
        detail: { count, usual: count, earlier: count, cause },
      }));
      const followUps = [
        ...['tooEarly', 'better', 'worse'].map((verdict) => ({ verdict })),
        ...['higher', 'same', 'lower'].map((lean) => ({ verdict: 'unchanged', lean })),
        ...KINDS.declining_form.causes.map((cause) => ({ verdict: 'unchanged', cause })),
      ].map((verdict) => ({ ...subject, before: count, since: count, shotsNeeded: 9, ...verdict }));
      return [
        ...insights.map((one) => describeInsight(t, one)),
        ...followUps.map((one) => describeFollowUp(t, one)),
      ]
        .flatMap(Object.values)
        .filter((value) => typeof value === 'string');
    });
    expect(texts.filter((text) => text === '' || UNFINISHED.test(text))).toEqual([]);
  },
);
