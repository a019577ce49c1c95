import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TileCard } from '@/components/ui/TileCard';
import { TileGrid } from '@/components/ui/TileGrid';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useGuides } from '@/hooks/useGuides';
import type { Guide, Property } from '@/services/api/generated';
import { useCheckedStepIds } from '@/stores/guideProgress';
import { useTheme } from '@/theme';
import { formatCount } from '@/utils/formatCount';
import { canManageProperty } from '@/utils/roles';

import { GUIDE_KIND_DETAILS } from './guideKinds';

/** A property's guides as a grid of tiles. */
export function GuideSection({ property }: { property: Property }) {
  const guidesQuery = useGuides();
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const addGuide = () => router.push(`/guides/new?propertyId=${property.id}`);
  const addAction = { label: 'Add', accessibilityLabel: 'Add guide', onPress: addGuide };

  function renderGuides(guides: Guide[]) {
    if (guides.length > 0) {
      return (
        <TileGrid>
          {guides.map((guide) => (
            <GuideTile key={guide.id} guide={guide} />
          ))}
        </TileGrid>
      );
    }
    return (
      <Card>
        <EmptyState
          icon="book"
          title="No guides yet"
          message={
            canManage
              ? 'Write down how to arrive, leave, open up and close up.'
              : `Ask an admin of ${property.name} to write down how things are done.`
          }
          action={canManage ? { label: 'Write a guide', onPress: addGuide } : undefined}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title="Guides" action={canManage ? addAction : undefined} />
      <QueryView query={guidesQuery}>
        {(guides) => renderGuides(guides.filter(({ propertyId }) => propertyId === property.id))}
      </QueryView>
    </>
  );
}

function GuideTile({ guide }: { guide: Guide }) {
  const { colors } = useTheme();
  const { icon, color } = GUIDE_KIND_DETAILS[guide.kind];
  const checkedCount = useCheckedStepIds(guide).length;
  const stepCount = guide.steps.length;
  return (
    <TileCard
      icon={icon}
      color={colors[color]}
      title={guide.title}
      subtitle={
        checkedCount > 0 ? `${checkedCount} of ${stepCount} done` : formatCount(stepCount, 'step')
      }
      onPress={() => router.push(`/guides/${guide.id}`)}
    />
  );
}
