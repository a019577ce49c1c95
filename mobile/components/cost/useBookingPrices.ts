import { useRates } from '@/hooks/useRates';
import type { Booking, BookingInput, ExtraQuantity } from '@/services/api/generated';

import { describeUnitPrice } from './describeUnitPrice';

export type ExtraOption = ExtraQuantity & { name: string; priceText: string };

type BookingPrices = {
  /** Absent when the nights have no price. */
  nightlyText?: string;
  extraOptions: ExtraOption[];
  /** What to send as `extras`. It is absent until a quantity changes, so an edit keeps its own. */
  extras?: ExtraQuantity[];
};

/**
 * Returns the unit prices that the booking form shows. `values.extras` holds only the quantities
 * that the user has changed, which may name another property's extra or one deleted since.
 */
export function useBookingPrices(
  values: Pick<BookingInput, 'propertyId' | 'extras'>,
  editedBooking?: Booking,
): BookingPrices {
  const rate = useRates().data?.find(({ propertyId }) => propertyId === values.propertyId);
  const keepsPrices = editedBooking?.propertyId === values.propertyId;
  const estimate = keepsPrices ? editedBooking.estimate : undefined;
  const currency = (estimate ?? rate)?.currency;
  if (!currency) return { extraOptions: [] };

  const heldExtras = estimate?.extras ?? [];
  const addableExtras = (rate?.currency === currency ? rate.extras : [])
    .filter(({ id }) => !heldExtras.some(({ extraId }) => extraId === id))
    .map((extra) => ({ ...extra, extraId: extra.id, qty: 0 }));
  const extraOptions = [...heldExtras, ...addableExtras].map(
    ({ extraId, name, price, unit, qty }) => ({
      extraId,
      name,
      priceText: describeUnitPrice(price, currency, unit),
      qty: values.extras?.find((changed) => changed.extraId === extraId)?.qty ?? qty,
    }),
  );
  const selectedExtras = extraOptions.filter(({ qty }) => qty > 0);
  const nightly = (keepsPrices ? estimate : rate)?.nightly;

  return {
    nightlyText: nightly && describeUnitPrice(nightly, currency, 'perNight'),
    extraOptions,
    extras: values.extras && selectedExtras.map(({ extraId, qty }) => ({ extraId, qty })),
  };
}
