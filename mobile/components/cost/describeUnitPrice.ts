import type { ExtraUnit } from '@/services/api/generated';
import { formatShortMoney } from '@/utils/money';

/** "$50 per stay" or "$7.50 per night". */
export function describeUnitPrice(price: string, currency: string, unit: ExtraUnit): string {
  return `${formatShortMoney(price, currency)} per ${unit === 'perStay' ? 'stay' : 'night'}`;
}
