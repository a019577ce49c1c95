import { getCalendars, Weekday } from 'expo-localization';

/** The first day of the week in the device's region: 0 is Sunday and 6 is Saturday. */
export const firstWeekday = (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
