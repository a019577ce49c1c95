import { deviceLocale } from '@/utils/region';

// An amount is a decimal string from the server. The app does no arithmetic on it.

// Constructing an `Intl.NumberFormat` costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** "$450.00" or "¥24,000". The fraction digits are the server's, as `Intl` would round a forint. */
export function formatMoney(amount: string, currency: string): string {
  const digitCount = amount.split('.')[1]?.length ?? 0;
  const key = `${currency} ${digitCount}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(deviceLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatters.set(key, formatter);
  return formatter.format(amount as Intl.StringNumericLiteral);
}

/** "$450" or "$7.50": `formatMoney` without a fraction of zero. */
export function formatShortMoney(amount: string, currency: string): string {
  return formatMoney(amount.replace(/\.0+$/, ''), currency);
}

/** "US dollars". Hermes has no `Intl.DisplayNames`, so the name is cut from a formatted amount. */
export function formatCurrencyName(currency: string): string {
  return new Intl.NumberFormat(deviceLocale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  })
    .format(2)
    .replace(/\p{Nd}/u, '')
    .trim();
}

export function getAmountSign(amount: string): -1 | 0 | 1 {
  if (!/[1-9]/.test(amount)) return 0;
  return amount.startsWith('-') ? -1 : 1;
}

export function getAbsoluteAmount(amount: string): string {
  return amount.replace(/^-/, '');
}
