import type {
  Balance,
  Estimate,
  LedgerEntry,
  MemberBalances,
  Rate,
} from '@/services/api/generated';

import { buildBooking } from './booking';
import { buildProperty } from './property';
import { buildUser } from './user';

const cleaning = { name: 'Cleaning', price: '50.00', unit: 'perStay' } as const;

/** Builds a rate of $100 a night with cleaning at $50 a stay. */
export function buildRate(overrides: Partial<Rate> = {}): Rate {
  return {
    propertyId: buildProperty().id,
    nightly: '100.00',
    currency: 'USD',
    extras: [{ id: 'extra-1', ...cleaning }],
    ...overrides,
  };
}

/** Builds the estimate for four nights with cleaning at the rate of `buildRate`. */
export function buildEstimate(overrides: Partial<Estimate> = {}): Estimate {
  return {
    amount: '450.00',
    currency: 'USD',
    nightCount: 4,
    nightly: '100.00',
    nightsAmount: '400.00',
    extras: [{ extraId: 'extra-1', ...cleaning, qty: 1, amount: '50.00' }],
    ...overrides,
  };
}

export function buildBalance(overrides: Partial<Balance> = {}): Balance {
  return { currency: 'USD', amount: '450.00', charged: '1150.00', paid: '700.00', ...overrides };
}

/** Builds the balances of the signed-in user, who owes $450. */
export function buildMemberBalances(overrides: Partial<MemberBalances> = {}): MemberBalances {
  const { id: userId, displayName } = buildUser();
  return { userId, displayName, isFormerMember: false, balances: [buildBalance()], ...overrides };
}

export function buildPayment(overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: 'entry-1',
    userId: buildUser().id,
    userDisplayName: buildUser().displayName,
    type: 'payment',
    amount: '700.00',
    currency: 'USD',
    date: '2027-03-20',
    note: 'Bank transfer',
    version: 1,
    ...overrides,
  };
}

/** Builds the charge of the booking of `buildBooking`. */
export function buildBookingCharge(): LedgerEntry {
  const { id, propertyId, checkIn, checkOut } = buildBooking();
  const booking = { id, propertyId, checkIn, checkOut };
  return buildPayment({
    id: 'entry-2',
    type: 'charge',
    amount: '450.00',
    date: checkIn,
    note: '',
    booking,
  });
}
