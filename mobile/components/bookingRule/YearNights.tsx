import { useCalendarData } from '@/components/calendar/useCalendarData';
import { PropertyChips } from '@/components/property/PropertyChips';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMembers } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/services/api/generated';
import { setPropertyVisible } from '@/stores/propertyFilter';
import { countYearNights, sumNights } from '@/utils/memberNights';

import { MemberNightsCard } from './MemberNightsCard';
import { NightsSummaryCard } from './NightsSummaryCard';

/** Everyone's nights in `year`, under the calendar's filter. `properties` must not be empty. */
export function YearNights({ year, properties }: { year: number; properties: Property[] }) {
  const userId = useCurrentUser().id;
  const { data: members = [] } = useMembers();
  const data = useCalendarData(properties, year, useToday(properties[0]));
  const visibleIds = data.visibleProperties.map(({ id }) => id);
  const color = visibleIds.length === 1 ? data.visibleProperties[0].color : undefined;
  const memberNights = countYearNights(data.bookings, year);

  return (
    <QueryView query={data.query}>
      {() => (
        <>
          <PropertyChips
            properties={data.listedProperties}
            selection={visibleIds}
            onPress={(id) => setPropertyVisible(id, !visibleIds.includes(id))}
          />
          <NightsSummaryCard
            caption="Your share"
            nightCount={sumNights(memberNights, [userId])}
            totalCount={sumNights(memberNights)}
            suffix="booked"
            color={color}
          />
          <SectionHeader title="Nights per person" />
          <MemberNightsCard memberNights={memberNights} members={members} color={color} />
        </>
      )}
    </QueryView>
  );
}
