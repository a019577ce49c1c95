import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSetPropertyFollowed } from '@/hooks/useNotificationSettings';
import { useProperties } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';

/** A switch for each of the current group's bookable properties. */
export function FollowedProperties({ followedIds }: { followedIds: string[] }) {
  const properties = useProperties().data?.filter(({ archived }) => !archived) ?? [];

  if (properties.length === 0) return null;
  return (
    <>
      <SectionHeader title="Properties you follow" />
      <ListCard>
        {properties.map((property) => (
          <FollowRow
            key={property.id}
            property={property}
            isFollowed={followedIds.includes(property.id)}
          />
        ))}
      </ListCard>
      <Text variant="label" tone="muted">
        You hear about other people’s stays and freed dates only at the properties you follow.
      </Text>
    </>
  );
}

function FollowRow({ property, isFollowed }: { property: Property; isFollowed: boolean }) {
  const { mutate, isPending, variables } = useSetPropertyFollowed();
  return (
    <SwitchRow
      title={property.name}
      accessibilityLabel={`Follow ${property.name}`}
      leading={<IconTile icon="home" color={property.color} size={32} />}
      value={isPending ? variables.body.followed : isFollowed}
      onChange={(followed) => mutate({ path: { propertyId: property.id }, body: { followed } })}
    />
  );
}
