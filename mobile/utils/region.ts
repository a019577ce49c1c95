import { getCalendars, getLocales } from 'expo-localization';

// Read once: each call crosses to native code, and a calendar formats hundreds of dates.

/** The device's BCP 47 locale, for `Intl` formatters. */
export const deviceLocale = getLocales()[0].languageTag;

/** The device's clock setting, or null where only the locale decides, as in a browser. */
export const uses24HourClock = getCalendars()[0].uses24hourClock;
