import { getCalendars, getLocales } from 'expo-localization';

import { createClock } from './clock';
import { languageOf, setRegion, startTranslating } from './i18n';

// What the phone says of its time zone, region and language. The modules that use these answers
// also run where there is no phone.

export const deviceClock = createClock(() => getCalendars()[0].timeZone);

/** Starts in the phone's language, with dates and times as its region and 24-hour setting ask. */
export function followDevice() {
  const locales = getLocales();
  const [{ regionCode, languageTag }] = locales;
  // A browser does not tell the setting, so there the language's custom stands for it.
  const uses24hourClock =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
  setRegion({ regionCode, uses24hourClock });
  startTranslating(languageOf(locales));
}
