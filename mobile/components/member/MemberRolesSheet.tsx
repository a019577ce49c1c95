import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useSetMemberRoles } from '@/hooks/useMembers';
import { useProperties } from '@/hooks/useProperties';
import type { Member, MemberRoles, Role } from '@/services/api/generated';

import { roleDetails } from './roleDetails';

const GROUP_ROLES = ['admin', 'financialAdmin'] as const;

type RolesFormValues = { admin: boolean; financialAdmin: boolean; propertyIds: string[] };

type MemberRolesSheetProps = { member: Member; isOpen: boolean; onClose: () => void };

/** Edits a member's group-wide roles and the properties that they administer. */
export function MemberRolesSheet({ member, isOpen, onClose }: MemberRolesSheetProps) {
  const group = useCurrentGroup();
  const { data: properties = [] } = useProperties();
  const setMemberRoles = useSetMemberRoles();
  const form = useForm({ values: toFormValues(member) });
  const { propertyIds = [], ...groupRoles } = useWatch({ control: form.control });

  function setPropertyAdmin(propertyId: string, isEnabled: boolean) {
    const otherIds = propertyIds.filter((id) => id !== propertyId);
    form.setValue('propertyIds', isEnabled ? [...otherIds, propertyId] : otherIds, {
      shouldDirty: true,
    });
  }

  async function saveRoles(values: RolesFormValues) {
    await setMemberRoles.mutateAsync({
      path: { groupId: group.id, userId: member.userId },
      body: toMemberRoles(values),
    });
    showToast('Roles saved');
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={`Roles for ${member.displayName}`}
      form={form}
      onSubmit={saveRoles}
      onClose={onClose}
    >
      <View>
        {GROUP_ROLES.map((role) => (
          <View key={role}>
            <SwitchRow
              title={roleDetails[role].label}
              subtitle={roleDetails[role].description}
              value={groupRoles[role] ?? false}
              onChange={(isEnabled) => form.setValue(role, isEnabled, { shouldDirty: true })}
            />
            <Divider />
          </View>
        ))}
        {properties.length > 0 && (
          <>
            <ListRow
              title={roleDetails.propertyAdmin.label}
              subtitle={roleDetails.propertyAdmin.description}
            />
            <ListCard>
              {properties.map(({ id, name }) => (
                <SwitchRow
                  key={id}
                  title={name}
                  accessibilityLabel={`Property admin of ${name}`}
                  value={propertyIds.includes(id)}
                  onChange={(isEnabled) => setPropertyAdmin(id, isEnabled)}
                />
              ))}
            </ListCard>
          </>
        )}
      </View>
    </FormSheet>
  );
}

function toFormValues({ roles, propertyAdminOf }: MemberRoles): RolesFormValues {
  return {
    admin: roles.includes('admin'),
    financialAdmin: roles.includes('financialAdmin'),
    propertyIds: propertyAdminOf,
  };
}

function toMemberRoles(values: RolesFormValues): MemberRoles {
  const roles: Role[] = GROUP_ROLES.filter((role) => values[role]);
  if (values.propertyIds.length > 0) roles.push('propertyAdmin');
  return { roles, propertyAdminOf: values.propertyIds };
}
