import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { languageOf, switchLanguage } from '../i18n';
import { selectProfile } from '../redux';

/** Keeps the app in the language that Settings has, or else in the phone's. */
export function useChosenLanguage() {
  const phoneLanguage = languageOf(useLocales());
  const language = useSelector((state) => selectProfile(state)?.language) ?? phoneLanguage;
  useLayoutEffect(() => switchLanguage(language), [language]);
}
