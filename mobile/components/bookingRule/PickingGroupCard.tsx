import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { OrderMarker } from '@/components/ui/OrderMarker';
import { ReorderableCard } from '@/components/ui/ReorderableCard';
import { TextField } from '@/components/ui/TextField';
import type { Member } from '@/services/api/generated';
import { spacing } from '@/theme';
import { formatDateRange } from '@/utils/formatDate';
import { getShortName } from '@/utils/memberNames';
import type { PickingGroupDraft } from '@/utils/pickingSchedule';

import { getGroupName } from './ruleFormValues';

type PickingGroupCardProps = {
  group: PickingGroupDraft;
  index: number;
  members: Member[];
  errors: FieldErrors<PickingGroupDraft> | undefined;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (group: PickingGroupDraft) => void;
  onRemove: () => void;
};

/** One picking group in the editor: a summary row that expands to its fields. */
export function PickingGroupCard({ isExpanded, onToggle, ...fieldsProps }: PickingGroupCardProps) {
  const { group, index, members } = fieldsProps;
  const name = getGroupName(group, index, members);
  const dates = formatDateRange(group.windowStart, group.windowEnd, { withYear: true });
  return (
    <ReorderableCard
      name={name}
      summary={
        <ListRow title={name} subtitle={dates} leading={<OrderMarker content={index + 1} />} />
      }
      summaryLabel={`${index + 1}. ${name}, ${dates}`}
      isExpanded={isExpanded}
      onToggle={onToggle}
    >
      <PickingGroupFields {...fieldsProps} />
    </ReorderableCard>
  );
}

function PickingGroupFields({
  group,
  index,
  members,
  errors,
  onChange,
  onRemove,
}: Omit<PickingGroupCardProps, 'isExpanded' | 'onToggle'>) {
  function toggleMember(userId: string) {
    const memberIds = group.memberIds.includes(userId)
      ? group.memberIds.filter((memberId) => memberId !== userId)
      : [...group.memberIds, userId];
    onChange({ ...group, memberIds });
  }

  return (
    <View style={styles.fields}>
      <Field label="Who is in this group" error={errors?.memberIds?.message}>
        <View style={styles.chips}>
          {members.map((member) => (
            <Chip
              key={member.userId}
              label={getShortName(member, members)}
              isSelected={group.memberIds.includes(member.userId)}
              onPress={() => toggleMember(member.userId)}
            />
          ))}
        </View>
      </Field>
      <TextField
        label="Group name"
        placeholder={getGroupName(group, index, members)}
        value={group.name}
        error={errors?.name?.message}
        onChangeText={(name) => onChange({ ...group, name })}
      />
      <DateTimeField
        label="Turn opens"
        value={group.windowStart}
        error={errors?.windowStart?.message}
        onChange={(windowStart) => onChange({ ...group, windowStart })}
      />
      <DateTimeField
        label="Turn closes"
        value={group.windowEnd}
        error={errors?.windowEnd?.message}
        onChange={(windowEnd) => onChange({ ...group, windowEnd })}
      />
      <Button variant="link" icon="trash-outline" label="Remove group" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
