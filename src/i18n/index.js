// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import englishContent from '../content/english.json';
import english from './english';

const resources = { en: { translation: english, content: englishContent } };

/** An error in the console fails a test, in jest and in the browser. A player sees only a gap. */
function reportMissing(what) {
  console.error(`Missing words: ${what}`);
  return '';
}

withPlugin(initReactI18next).init({
  resources,
  lng: getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings go into Text, never into markup.
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => reportMissing(`there is no string ${key}`),
  missingInterpolationHandler: (text, [slot]) =>
    reportMissing(`no ${slot} was given for "${text}"`),
});
