import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PropertyItemLoader } from '@/components/property/PropertyItemLoader';
import { useGuides } from '@/hooks/useGuides';
import type { Guide, Property } from '@/services/api/generated';

type GuideLoaderProps = {
  title: string;
  children: (guide: Guide, property: Property) => ReactNode;
};

/** A `PropertyItemLoader` for the route's `guideId`. */
export function GuideLoader(props: GuideLoaderProps) {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guidesQuery = useGuides();
  return (
    <PropertyItemLoader
      missingTitle="This guide no longer exists"
      query={guidesQuery}
      itemId={guideId}
      {...props}
    />
  );
}
