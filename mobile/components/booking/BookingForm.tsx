import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import type { BookingFormValues } from '@/components/booking/bookingFormValues';
import { OwnerField } from '@/components/booking/OwnerField';
import { QuoteBanner } from '@/components/booking/QuoteBanner';
import { RangeCalendar } from '@/components/booking/RangeCalendar';
import { showInCalendar } from '@/components/booking/showInCalendar';
import { EstimateSummary } from '@/components/cost/EstimateSummary';
import { ExtraStepper } from '@/components/cost/ExtraStepper';
import { useBookingPrices } from '@/components/cost/useBookingPrices';
import { PropertyChips } from '@/components/property/PropertyChips';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { AVAILABILITY_FIELDS, useBookingQuote } from '@/hooks/useBookingQuote';
import { useCurrentGroup } from '@/hooks/useGroups';
import type { Booking, Property } from '@/services/api/generated';
import { isAdmin } from '@/utils/roles';

type BookingFormProps = {
  form: UseFormReturn<BookingFormValues>;
  /** The properties to choose from, at least one. */
  properties: Property[];
  initialMonth?: string;
  editedBooking?: Booking;
  /** Shown above the fields. */
  banner?: ReactNode;
  onSave: (values: BookingFormValues) => Promise<Booking>;
};

const MAX_GUESTS = 99;

export function BookingForm({
  form,
  properties,
  initialMonth,
  editedBooking,
  banner,
  onSave,
}: BookingFormProps) {
  const { control, clearErrors, setValues } = form;
  const group = useCurrentGroup();
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  // The note is left out so that typing neither requests a quote nor renders the calendar.
  const values = useWatch({ control, compute: ({ note, ...quotedValues }) => quotedValues });
  const hasDates = values.checkOut !== '';
  const { nightlyText, extraOptions, extras } = useBookingPrices(values, editedBooking);
  // A quote requested during a save would report an overlap with the saved booking itself.
  const quote = useBookingQuote(
    { ...values, extras, bookingId: editedBooking?.id },
    { enabled: hasDates && !isSubmitting && !isSubmitSuccessful },
  );
  const estimate = quote.data?.estimate;
  const saveViolation = AVAILABILITY_FIELDS.map((name) => errors[name]?.message).find(Boolean);

  // A different quote supersedes the reason for which the last save was refused.
  useEffect(() => clearErrors(AVAILABILITY_FIELDS), [clearErrors, quote.data]);

  function changeValues(changes: Partial<BookingFormValues>) {
    setValues(changes, { shouldDirty: true });
  }

  async function saveBooking(submittedValues: BookingFormValues) {
    showInCalendar(await onSave({ ...submittedValues, extras }));
    showToast(editedBooking ? 'Stay updated' : 'Stay booked');
  }

  const isRefused = Boolean(saveViolation ?? quote.data?.violation);
  const resultBanner = saveViolation ? (
    <Banner tone="danger" title={saveViolation} />
  ) : (
    <QuoteBanner dates={values} ownerId={values.userId} quote={quote} />
  );

  return (
    <FormScreen
      title={editedBooking ? 'Edit stay' : 'New stay'}
      form={form}
      onSubmit={saveBooking}
      isSubmitDisabled={!hasDates}
      errorBanner={isRefused && resultBanner}
      summary={
        estimate ? (
          <EstimateSummary estimate={estimate} />
        ) : (
          nightlyText && <Text tone="muted">{nightlyText}</Text>
        )
      }
      fallbackHref="/calendar"
    >
      {banner}
      <PropertyChips
        properties={properties}
        selection={values.propertyId}
        onPress={(propertyId) => changeValues({ propertyId })}
      />
      <RangeCalendar
        property={properties.find(({ id }) => id === values.propertyId) ?? properties[0]}
        selection={values}
        onChange={changeValues}
        initialMonth={initialMonth}
        editedBooking={editedBooking}
      />
      {!isRefused && resultBanner}
      <ListCard>
        <Stepper
          label="Guests"
          min={1}
          max={MAX_GUESTS}
          value={values.guests}
          onChange={(guests) => changeValues({ guests })}
        />
        {extraOptions.map((option) => (
          <ExtraStepper
            key={option.extraId}
            option={option}
            value={values.extras}
            onChange={(quantities) => changeValues({ extras: quantities })}
          />
        ))}
      </ListCard>
      <FormTextField control={control} name="note" label="Note" multiline />
      {isAdmin(group) && <OwnerField control={control} editedBooking={editedBooking} />}
    </FormScreen>
  );
}
