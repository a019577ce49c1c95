import { getCalendars, getLocales } from 'expo-localization';

// Read once: each call crosses to native code, and a calendar formats hundreds of dates.

/** The device's BCP 47 locale, for `Intl` formatters. */
export const deviceLocale = getLocales()[0].languageTag;

export const deviceDecimalSeparator = getLocales()[0].decimalSeparator ?? '.';

/** The currency of the device's region. A browser does not report one. */
export const deviceCurrency = getLocales()[0].currencyCode ?? 'USD';

/** The device's clock setting, or null where only the locale decides, as in a browser. */
export const uses24HourClock = getCalendars()[0].uses24hourClock;
