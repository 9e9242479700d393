import axe from 'axe-core';

import { historyWith } from '../test/histories';
import { TOURS, TRAINED, takeTour } from '../test/tours';
import { expect, test } from './player';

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

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`axe finds nothing serious, and no target is under 48: ${name}`, ({ launch }) =>
        takeTour(launch, tour, async (player, taps) => {
          await player.find('page-body').waitFor();
          const findings = [...(await seriousFindings(player)), ...(await smallTargets(player))];
          expect.soft(findings, `after ${taps}`).toEqual([]);
        }));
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
