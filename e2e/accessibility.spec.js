import axe from 'axe-core';

import { evenKicks, historyWith, kicks, session } from '../test/histories';
import { expect, test } from './player';

// All four kinds of insight, every colour of the heatmap, and an open session with a timeout.
const TRAINED = historyWith([
  session([...evenKicks(240, 220), ...kicks(1, 10, 7), ...kicks(2, 10, 5)], { daysAgo: 8 }),
  session([...kicks(3, 8, 1), ...kicks(7, 20, 12)], { daysAgo: 1 }),
  session([...kicks(7, 11, 3), { zone: null, outcome: 'miss', timedOut: true }], {
    pressure: true,
    open: true,
  }),
]);

// Each stop is the taps that lead to it from the one before.
const TOURS = {
  'a new player': [
    null,
    [
      [],
      ['choice-right', 'next'],
      ['choice-beginner', 'next'],
      ['choice-accuracy', 'next'],
      ['finish'],
    ],
    [
      ['go-stats'],
      ['back', 'go-insights'],
      ['back', 'go-history'],
      ['back', 'go-free', 'outcome-goal'],
    ],
  ],
  'stats and insights': [
    TRAINED,
    [
      [],
      ['go-stats'],
      ['compare-worldCup', 'bar-left'],
      ['bar-close', 'help'],
      ['cancel', 'stats-insights'],
      ['more'],
    ],
    [
      ['toggle-hidden', 'do-drill'],
      ['drill-start'],
      ['confirm', 'zone-2'],
      ['outcome-goal', 'end'],
    ],
  ],
  'the rest': [
    TRAINED,
    [
      ['go-resume'],
      ['ready'],
      ['kick'],
      ['zone-2', 'back'],
      ['shot-discard', 'keeper-off'],
      ['cancel', 'back', 'go-drills'],
      ['back', 'go-lessons'],
    ],
    [
      ['lesson-the-run-up'],
      ['back', 'back', 'go-milestones'],
      ['back', 'go-history'],
      ['session-row'],
    ],
    [['session-move'], ['back', 'session-delete'], ['cancel', 'back', 'month-choose']],
    [['cancel', 'back', 'go-settings'], ['setting-goal']],
    [
      ['cancel', 'setting-dailyTarget'],
      ['cancel', 'reset'],
    ],
  ],
};

async function seriousFindings(player) {
  // Lets a press, a dialog and a toast finish fading, since axe measures contrast as it finds it.
  await player.wait(500);
  await player.page.evaluate(axe.source);
  const { violations } = await player.page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

const smallTargets = ({ page }) =>
  page
    // A switch's target is its whole row.
    .locator(
      '[role=button], [role=radio], [role=checkbox], [role=menuitem], input:not([role=switch])',
    )
    .filter({ visible: true })
    .evaluateAll((targets) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
        .map(({ outerHTML }) => outerHTML.slice(0, 200)),
    );

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [name, [history, ...legs]] of Object.entries(TOURS)) {
      test(`axe finds nothing serious, and no target is under 48: ${name}`, async ({ launch }) => {
        const player = await launch(history);
        for (const taps of legs.flat()) {
          await player.tap(...taps);
          await player.find('page-body').waitFor();
          expect
            .soft(
              [...(await seriousFindings(player)), ...(await smallTargets(player))],
              `after ${taps}`,
            )
            .toEqual([]);
        }
      });
    }

    test('axe finds nothing serious when the log is damaged', async ({ launch }) => {
      const player = await launch(TRAINED);
      await player.find('today').waitFor();
      await player.page.evaluate(() => localStorage.removeItem('penalties:page:0:a'));
      await player.restart();
      await player.sees('load-error', /damaged/);
      expect(await seriousFindings(player)).toEqual([]);
    });
  });
}

test('a shot can be logged by role, name and keyboard alone', async ({ launch }) => {
  const { page } = await launch(historyWith([]));
  await page.getByRole('button', { name: 'Free session' }).press('Enter');
  await page.getByRole('radio', { name: 'Zone 3, top right' }).press('Enter');
  await expect(page.getByRole('radio', { name: 'Zone', checked: true })).toHaveAccessibleName(
    'Zone 3, top right',
  );
  await page.getByRole('button', { name: 'Goal', exact: true }).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Logged: Goal, top right');
  await expect(
    page.getByRole('radio', { name: 'Zone 3, top right, 1 of 1 scored' }),
  ).not.toBeChecked();
});

test('with reduced motion the countdown’s bar steps, and is not empty at once', async ({
  launch,
}) => {
  const player = await launch(historyWith([], { pressureSeconds: 15 }));
  await player.page.emulateMedia({ reducedMotion: 'reduce' });
  await player.restart();
  await player.tap('go-pressure', 'ready');
  const widths = await player.find('countdown-bar').evaluate(async (bar) => {
    const seen = new Set();
    for (const until = performance.now() + 1500; performance.now() < until;) {
      seen.add(bar.getBoundingClientRect().width);
      await new Promise(requestAnimationFrame);
    }
    return [...seen];
  });
  expect(widths.length).toBeLessThanOrEqual(4);
  expect(Math.min(...widths)).toBeGreaterThan(100);
});

test('at twice the text size, on the smallest screen, a player can onboard and log', async ({
  launch,
}) => {
  const player = await launch();
  await player.page.setViewportSize({ width: 320, height: 568 });
  // A browser has no text scale for pixel sizes, so this doubles all text, even where a phone caps it.
  await player.page.addStyleTag({ content: '[dir="auto"]:not([aria-hidden]), input { zoom: 2 }' });
  await player.tap(
    'choice-both',
    'next',
    'choice-advanced',
    'next',
    'choice-consistency',
    'next',
    'finish',
  );
  await player.tap('go-pressure', 'zone-9', 'ready', 'outcome-saved');
  await player.sees('shot-count', '1');
  await player.tap('end', 'done');
  await player.sees('today', /^1of 20/);
});
