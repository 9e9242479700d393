// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import LANGUAGES from './languages';

export const i18next = createInstance();

const CODES = Object.keys(LANGUAGES);

/** The first of a phone's `locales` that the app speaks, or else English. */
export const languageOf = (locales) =>
  locales.map(({ languageCode }) => languageCode).find((code) => CODES.includes(code)) ?? CODES[0];

function resourcesOf(code) {
  const [strings, content] = LANGUAGES[code].load();
  return { translation: strings.default, content };
}

/** An error in the console fails a test, in jest and in the browser. A player sees only a gap. */
function reportMissing(what) {
  console.error(`Missing words: ${what}`);
  return '';
}

export function startTranslating(code) {
  i18next.use(initReactI18next).init({
    resources: { [code]: resourcesOf(code) },
    lng: code,
    fallbackLng: false,
    initAsync: false,
    // Strings go into Text, never into markup.
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => reportMissing(`there is no string ${key}`),
    missingInterpolationHandler: (text, [slot]) =>
      reportMissing(`no ${slot} was given for "${text}"`),
  });
}

export function switchLanguage(code) {
  if (code === i18next.language) return;
  if (!i18next.hasResourceBundle(code, 'translation')) {
    for (const [name, words] of Object.entries(resourcesOf(code))) {
      i18next.addResourceBundle(code, name, words);
    }
  }
  i18next.changeLanguage(code);
}
