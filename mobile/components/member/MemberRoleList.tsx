import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useProperties } from '@/hooks/useProperties';
import type { Member } from '@/services/api/generated';
import { useTheme } from '@/theme';

import { roleDetails } from './roleDetails';

/** Explains each role that `member` has. */
export function MemberRoleList({ member }: { member: Member }) {
  const { colors } = useTheme();
  const { data: properties = [] } = useProperties();
  const propertyNames = properties
    .filter(({ id }) => member.propertyAdminOf.includes(id))
    .map(({ name }) => name);

  return (
    <ListCard>
      {member.roles.map((role) => {
        const { label, description, icon, tone } = roleDetails[role];
        return (
          <ListRow
            key={role}
            title={label}
            subtitle={role === 'propertyAdmin' ? propertyNames.join(', ') : description}
            leading={<IconTile icon={icon} color={colors[tone]} />}
          />
        );
      })}
      <ListRow
        title="Member"
        subtitle="Books stays, writes posts and adds photos"
        leading={<IconTile icon="person" color={colors.accentTeal} />}
      />
    </ListCard>
  );
}
