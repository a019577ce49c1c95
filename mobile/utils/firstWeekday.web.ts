import { DAYS_PER_WEEK } from '@/utils/dates';
import { deviceLocale } from '@/utils/region';

// expo-localization reports no first weekday in a browser. `getWeekInfo` numbers the days from
// 1 (Monday) to 7 (Sunday), and not every browser has it.
const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
  deviceLocale,
);

export const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 0) % DAYS_PER_WEEK;
