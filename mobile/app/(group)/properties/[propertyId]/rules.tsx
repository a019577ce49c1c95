import { RuleList } from '@/components/bookingRule/RuleList';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function BookingRulesScreen() {
  return (
    <PropertyLoader title="Booking rules">
      {(property) => <RuleList property={property} />}
    </PropertyLoader>
  );
}
