import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PropertyItemLoader } from '@/components/property/PropertyItemLoader';
import { useGuides } from '@/hooks/useGuides';
import type { Guide, Property } from '@/services/api/generated';

type GuideLoaderProps = {
  title: string;
  /** Keeps the guide as it was first loaded, so that its deletion does not unmount an editor. */
  isSnapshot?: boolean;
  children: (guide: Guide, property: Property) => ReactNode;
};

/** A `PropertyItemLoader` for the route's `guideId`. */
export function GuideLoader({ isSnapshot, ...props }: GuideLoaderProps) {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guidesQuery = useGuides();
  const [snapshot, setSnapshot] = useState<Guide[]>();
  if (isSnapshot && !snapshot && guidesQuery.data?.some(({ id }) => id === guideId)) {
    setSnapshot(guidesQuery.data);
  }

  return (
    <PropertyItemLoader
      missingTitle="This guide no longer exists"
      query={{ ...guidesQuery, data: snapshot ?? guidesQuery.data }}
      itemId={guideId}
      {...props}
    />
  );
}
