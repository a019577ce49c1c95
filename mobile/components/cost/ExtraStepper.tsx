import { Stepper } from '@/components/ui/Stepper';
import type { ExtraQuantity } from '@/services/api/generated';

import type { ExtraOption } from './useBookingPrices';

const MAX_QUANTITY = 99;

type ExtraStepperProps = {
  option: ExtraOption;
  /** Every quantity that the user has changed. */
  value?: ExtraQuantity[];
  onChange: (value: ExtraQuantity[]) => void;
};

export function ExtraStepper({ option, value = [], onChange }: ExtraStepperProps) {
  const otherQuantities = value.filter(({ extraId }) => extraId !== option.extraId);
  return (
    <Stepper
      label={option.name}
      hint={option.priceText}
      min={0}
      max={MAX_QUANTITY}
      value={option.qty}
      onChange={(qty) => onChange([...otherQuantities, { extraId: option.extraId, qty }])}
    />
  );
}
