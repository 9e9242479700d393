import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { t } from 'i18next';

import { anyShots, seeded } from '../../test/arbitraries';
import { PROFILE, historyWith, kicks, randomHistory, session } from '../../test/histories';
import { launch } from '../../test/nativePlayer';
import { TODAY, sessionsFrom } from '../../test/shots';
import { choosePenalty, listFollowUps, reviewInsights } from '../coach';
import { SUBJECTS } from '../coach/detectors';
import { historyOf } from '../coach/history';
import { describeFollowUp, describeInsight, describePenaltyAdvice, describePenaltyNeeds } from './patterns';

// A string key, or a value that was not filled in.
const UNFINISHED = /\{\{|[a-z]\.[a-z]|undefined|null|NaN| {2}| [.,%]/;
const CLAIMS_A_GAIN = /Better|Higher so far|is higher|less so far|gone .* less/;
const CLAIMS_A_LOSS = /worse|Lower so far|more so far|at least as often/;

const fractionsIn = (text) =>
  Array.from(text.matchAll(/(\d+) of (?:your last )?(\d+)/g), ([, hits, shots]) => ({
    hits: Number(hits),
    shots: Number(shots),
  }));
const rateOf = ({ hits, shots }) => hits / shots;

/** A random history in which some sessions were drills for random subjects. */
const anyHistory = fc
  .tuple(anyShots, fc.array(fc.tuple(fc.nat(), fc.constantFrom(...SUBJECTS)), { minLength: 6 }))
  .map(([shots, drills]) => {
    const sessions = sessionsFrom(shots);
    for (const [place, { id }] of sessions.length > 0 ? drills : []) {
      Object.assign(sessions[place % sessions.length], { subjectId: id, drillId: 'zones-compass' });
    }
    return historyOf(sessions);
  });

test('no verdict disagrees with the numbers beside it', () => {
  const verdictsSeen = new Set();
  const property = fc.property(anyHistory, (history) => {
    for (const followUp of listFollowUps(history, TODAY, {})) {
      const { title, meters, verdict, note } = describeFollowUp(t, followUp);
      const [before, since] = meters.flatMap(({ text }) => fractionsIn(text));
      const gain = (rateOf(since) - rateOf(before)) * (followUp.type === 'predictable' ? -1 : 1);
      verdictsSeen.add(followUp.verdict);
      expect(`${title} ${verdict} ${note || 'No note'}`).not.toMatch(UNFINISHED);
      if (CLAIMS_A_GAIN.test(verdict)) expect(gain).toBeGreaterThan(0);
      else if (CLAIMS_A_LOSS.test(verdict)) expect(gain).toBeLessThan(0);
      else if (since.shots > 0) expect(Math.abs(gain)).toBeLessThan(0.01);
      expect(verdict.includes(`${18 - since.shots} more`)).toBe(since.shots < 18);
      expect(verdict).not.toMatch(/drill/i);
    }
  });
  fc.assert(property, seeded(300));
  expect(verdictsSeen.size).toBe(4);
});

test('every insight and penalty is put in whole words that agree with its meters', () => {
  const kindsSeen = new Set();
  const property = fc.property(anyHistory, (history) => {
    const insights = reviewInsights({ known: [], shotsChangedOn: TODAY }, history, PROFILE, TODAY);
    for (const insight of insights) {
      const { picture, meters, ...words } = describeInsight(t, insight);
      const [first, second] = meters.map(({ percent }) => percent);
      kindsSeen.add(insight.type).add(insight.strength).add(insight.detail.cause);
      for (const text of Object.values(words)) expect(text).not.toMatch(UNFINISHED);
      expect(insight.type === 'predictable' ? first > second : first < second).toBe(true);
    }
    const penalty = choosePenalty(history, TODAY);
    const describe = penalty.first ? describePenaltyAdvice : describePenaltyNeeds;
    expect(describe(t, penalty, insights)).not.toMatch(UNFINISHED);
  });
  fc.assert(property, seeded(300));
  expect([...kindsSeen]).toEqual(
    expect.arrayContaining(['clear', 'early', 'better', 'timeouts', ...SUBJECTS.map(({ type }) => type)]),
  );
});

test.each(SUBJECTS)('$id has wording for each strength, cause and verdict', (subject) => {
  const count = { shots: 20, goals: 5, saved: 9, missed: 6, wrongZone: 0, timedOut: 2 };
  const numbers = { count, usual: count, lately: count, allTime: count, hits: 19, shots: 30 };
  const causes = subject.type === 'predictable' ? [null] : [null, 'timeouts', 'keeper', 'emptyGoal'];
  const texts = causes.flatMap((cause) => {
    const insight = { ...subject, strength: 'early', detail: { ...numbers, cause, drillShots: 2 } };
    const { picture, meters, ...words } = describeInsight(t, insight);
    return [...Object.values(words), ...meters.map(({ label }) => label)];
  });
  const measure = { hits: 3, shots: 9 };
  for (const verdict of ['tooEarly', 'better', 'worse', 'unchanged']) {
    for (const lean of ['better', 'same', 'worse']) {
      const followUp = { ...subject, before: measure, since: measure, verdict, lean, shotsNeeded: 9 };
      const described = describeFollowUp(t, followUp);
      texts.push(described.title, described.verdict);
    }
  }
  expect(texts.filter((text) => UNFINISHED.test(text))).toEqual([]);
});

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

test('Summary, Home, Insights and the drill never disagree', async () => {
  const property = fc.asyncProperty(
    fc.record({ seed: fc.integer({ min: 1, max: 1e6 }), shots: fc.integer({ min: 300, max: 2500 }) }),
    fc.nat(18),
    async (size, goals) => {
      const { sessions } = randomHistory({ ...size, now: '2027-01-05T19:00:00Z' });
      const drill = { drillId: 'weak-top-right', subjectId: 'weak_zone-3' };
      Object.assign(sessions.at(-5), drill);
      const open = session(kicks(3, 18, goals), { ...drill, open: true });
      const player = await launch(historyWith([...sessions, open]));
      const read = (path) => textOf(player.find(path));
      const readCard = () => [
        fractionsIn(read('working-weak_zone-3')).slice(-2),
        read(['working-weak_zone-3', 'verdict']),
      ];
      const strengthIn = (text) => text.match(/Clear pattern|Early sign|Better lately/)[0];

      await player.tap('go-resume', 'end');
      const cardOnSummary = readCard();
      await player.tap('done');
      const [penaltyOnHome] = fractionsIn(read('home-penalty'));
      const [reasonOnHome] = fractionsIn(read('recommended'));
      const [topRow] = screen.getAllByTestId(/^home-insight-/);
      const [cardId, rowText] = [topRow.props.testID.replace('home-', ''), textOf(topRow)];

      await player.tap('go-insights');
      expect(readCard()).toEqual(cardOnSummary);
      expect(fractionsIn(read('your-penalty'))[0]).toEqual(penaltyOnHome);
      const cardText = read(cardId);
      expect(strengthIn(cardText)).toBe(strengthIn(rowText));
      for (const percent of rowText.match(/\d+%/g) ?? []) expect(cardText).toContain(percent);
      expect(cardText).toContain(`${reasonOnHome.shots}`);

      await player.tap([cardId, 'do-drill']);
      expect(strengthIn(read('drill-why'))).toBe(strengthIn(rowText));
      expect(fractionsIn(cardText)).toEqual(expect.arrayContaining(fractionsIn(read('drill-why'))));
      screen.unmount();
    },
  );
  await fc.assert(property, { ...seeded(6), endOnFailure: true });
}, 120_000);
