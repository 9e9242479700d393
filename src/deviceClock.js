import { getCalendars, getLocales } from 'expo-localization';

import { createClock, setRegion } from './clock';

// Apart from clock.js, which has to run where there is no device.

export const deviceClock = createClock(() => getCalendars()[0].timeZone);

/** Has dates and times written as the device's region and its 24-hour setting ask. */
export function followDeviceRegion() {
  const [{ regionCode, languageTag }] = getLocales();
  // A browser does not tell the setting, so there the language's custom stands for it.
  const uses24hourClock =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
  setRegion({ regionCode, uses24hourClock });
}
