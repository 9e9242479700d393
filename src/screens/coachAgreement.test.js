import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { runs, seeded } from '../../test/arbitraries';
import { historyWith, kicks, randomHistory, session } from '../../test/histories';
import { launch, textOf } from '../../test/nativePlayer';

const scoresIn = (text) =>
  Array.from(
    text.matchAll(/(\d+) of (?:your last )?(\d+)/g),
    ([, hits, shots]) => `${hits}/${shots}`,
  );
const strengthIn = (text) => text.match(/Clear pattern|Early sign|Better lately/)[0];

test('Summary, Home, Insights and the drill never disagree', async () => {
  const property = fc.asyncProperty(
    fc.record({
      seed: fc.integer({ min: 1, max: 1e6 }),
      shots: fc.integer({ min: 300, max: 2500 }),
    }),
    fc.nat(18),
    async (size, goals) => {
      const { sessions } = randomHistory({ ...size, now: '2027-01-05T19:00:00Z' });
      const drill = { drillId: 'weak-top-right', subjectId: 'weak_zone-3' };
      Object.assign(sessions.at(-5), drill);
      const open = session(kicks(3, 18, goals), { ...drill, open: true });
      const player = await launch(historyWith([...sessions, open]));
      const read = (path) => textOf(player.find(path), ' ');
      const readFollowUp = () => scoresIn(read('working-weak_zone-3')).slice(0, 2);

      await player.tap('go-resume', 'end');
      const followUpOnSummary = readFollowUp();
      await player.tap('done');
      const [topRow] = screen.getAllByTestId(/^home-insight-/);
      const [cardId, rowText] = [topRow.props.testID.replace('home-', ''), textOf(topRow, ' ')];

      await player.tap('go-insights');
      expect(readFollowUp()).toEqual(followUpOnSummary);
      const cardText = read(cardId);
      await player.tap([cardId, 'do-drill']);
      for (const text of [rowText, read('drill-why')]) {
        expect(strengthIn(text)).toBe(strengthIn(cardText));
        expect(scoresIn(text)[0]).toBe(scoresIn(cardText)[0]);
      }
      screen.unmount();
    },
  );
  await fc.assert(property, { ...seeded(runs(3, 12)), endOnFailure: true });
});
