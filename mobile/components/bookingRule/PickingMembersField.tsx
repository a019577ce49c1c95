import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/services/api/generated';
import { spacing } from '@/theme';
import { getShortName } from '@/utils/memberNames';

type PickingMembersFieldProps = {
  members: Member[];
  /** The members of the other picking groups. Selecting one gives them a second window. */
  assignedIds: string[];
  value: string[];
  error: string | undefined;
  onChange: (memberIds: string[]) => void;
};

/** Selects a picking group's members, offering first those who have no other group. */
export function PickingMembersField({
  members,
  assignedIds,
  value,
  error,
  onChange,
}: PickingMembersFieldProps) {
  const unassignedMembers = members.filter(({ userId }) => !assignedIds.includes(userId));
  const assignedMembers = members.filter(({ userId }) => assignedIds.includes(userId));

  function renderChip(member: Member) {
    const isSelected = value.includes(member.userId);
    const otherIds = value.filter((userId) => userId !== member.userId);
    return (
      <Chip
        key={member.userId}
        label={getShortName(member, members)}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, member.userId])}
      />
    );
  }

  return (
    <Field label="Who is in this group" error={error}>
      <View style={styles.chips}>
        {unassignedMembers.map(renderChip)}
        {assignedMembers.length > 0 && (
          <Text variant="caption" tone="muted" style={styles.caption}>
            Already in another group
          </Text>
        )}
        {assignedMembers.map(renderChip)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  caption: { width: '100%', marginTop: spacing.xs },
});
