import { deviceDecimalSeparator } from '@/utils/region';

/** `amount` is a decimal string for the API, or empty when `error` says why there is none. */
type ParsedAmount = { amount: string; error?: string };

/** "$", "US$", "$ US", "USD", "kr." or "円", but not the "k" of "12k". */
const CURRENCY_SIGN = String.raw`(?:[A-Z]{0,2}\p{Sc}|\p{Sc}\s?[A-Z]{2}|\p{L}{2,3}\.?|[R円元원])`;
/** Captures the number between currency signs. Nordic and Swiss prices can end in ",-" or ".–". */
const SIGNED_NUMBER = new RegExp(
  String.raw`^${CURRENCY_SIGN}?\s*([\d.,'’\s]+?)(?:[.,:][-–])?\s*${CURRENCY_SIGN}?$`,
  'u',
);
/** Captures the integer and fraction of "1250.5", "12," and ".5". */
const UNGROUPED_NUMBER = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
/** The same for "1,250.5", "1 250,5" and the Indian "1,25,000". */
const GROUPED_NUMBER =
  /^(?<integer>[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](?<fraction>\d*))?$/;

/** Parses an amount as people type it: with either decimal separator, grouping and a currency. */
export function parseAmount(
  text: string,
  currency: string,
  decimalSeparator = deviceDecimalSeparator,
): ParsedAmount {
  if (/^\D*[-−]\D*\d/.test(text)) return { amount: '', error: 'Leave out the minus sign.' };

  const number = SIGNED_NUMBER.exec(text.trim())?.[1] ?? '';
  const ungroupedAmount = matchAmount(UNGROUPED_NUMBER, number);
  const groupedAmount = matchAmount(GROUPED_NUMBER, number);

  // Only a number such as "1.250" has both readings. The region's grouping separator settles it.
  if (ungroupedAmount && groupedAmount && number.includes(decimalSeparator)) {
    if (hasThreeFractionDigits(currency)) return { amount: ungroupedAmount };
    const error = `Is that ${groupedAmount} or ${number.slice(0, -1)}? Type the one you mean.`;
    return { amount: '', error };
  }

  const amount = groupedAmount ?? ungroupedAmount;
  if (amount) return { amount };
  return { amount: '', error: `Enter an amount, such as 12${decimalSeparator}50.` };
}

/** Returns the text with which a field starts for `amount`. */
export function formatAmountInput(amount: string): string {
  return amount.replace('.', deviceDecimalSeparator);
}

function matchAmount(pattern: RegExp, number: string): string | undefined {
  const { integer, fraction } = pattern.exec(number)?.groups ?? {};
  if (!integer && !fraction) return undefined;
  const integerDigits = integer.replace(/\D/g, '') || '0';
  return fraction ? `${integerDigits}.${fraction}` : integerDigits;
}

function hasThreeFractionDigits(currency: string): boolean {
  const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
  return formatter.resolvedOptions().maximumFractionDigits === 3;
}
