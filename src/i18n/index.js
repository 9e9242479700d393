// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import english from './english';

const resources = { en: { translation: english } };

withPlugin(initReactI18next).init({
  resources,
  lng: getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings go into Text, never into markup.
  interpolation: { escapeValue: false },
});
