import englishContent from '../src/content/english.json';
import spanishContent from '../src/content/spanish.json';
import english from '../src/i18n/english';
import spanish from '../src/i18n/spanish';
import { TOURS, takeTour } from '../test/tours';
import { expect, test } from './player';

const textsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(textsIn);
const wordsIn = (texts) =>
  texts.flatMap((text) => text.replace(/{{.*?}}|\$t\(.*?\)/g, ' ').match(/\p{L}{3,}/gu) ?? []);

const SPANISH_WORDS = new Set(wordsIn(textsIn([spanish, spanishContent])));
const ENGLISH_WORDS = new Set(wordsIn(textsIn([english, englishContent])));
const isEnglish = (word) => ENGLISH_WORDS.has(word) && !SPANISH_WORDS.has(word);
const RAW_KEY = /[a-z]\.[a-z]{2}|{{|\$t\(|undefined|NaN/;

/** Runs in the page. All that is shown or read out, and the texts that are cut or out of the window. */
function readPage() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
  const texts = shown('[dir="auto"]:not([aria-hidden])').filter((one) =>
    /\p{L}/u.test(one.textContent),
  );
  const isCut = (one) =>
    one.scrollWidth > one.clientWidth + 1 ||
    (getComputedStyle(one).overflowY !== 'visible' && one.scrollHeight > one.clientHeight + 4) ||
    one.getBoundingClientRect().right > innerWidth + 1;
  return {
    said: [
      ...texts.map(({ textContent }) => textContent),
      ...shown('[aria-label]').map(({ ariaLabel }) => ariaLabel),
    ],
    cut: texts.filter(isCut).map(({ textContent }) => textContent),
  };
}

for (const [locale, width, height] of [
  ['es-ES', 320, 568],
  ['es-AR', 390, 844],
]) {
  test.describe(`${locale} at ${width}×${height}`, () => {
    test.use({ locale, viewport: { width, height } });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`no English, raw key or cut text: ${name}`, ({ launch }) =>
        takeTour(launch, tour, async (player, taps) => {
          await player.find('page-body').waitFor();
          await player.wait(400);
          const { said, cut } = await player.page.evaluate(readPage);
          const faults = [
            ...wordsIn(said).filter(isEnglish),
            ...said.filter((text) => RAW_KEY.test(text)),
            ...cut,
          ];
          expect(said.length).toBeGreaterThan(2);
          expect.soft(faults, `after ${taps}`).toEqual([]);
        }));
    }
  });
}
