import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { TextField } from '@/components/ui/TextField';
import type { Member } from '@/services/api/generated';
import { spacing } from '@/theme';
import type { PickingGroupDraft } from '@/utils/pickingSchedule';

import { PickingMembersField } from './PickingMembersField';
import { getGroupName } from './ruleFormValues';

export type PickingGroupFieldsProps = {
  group: PickingGroupDraft;
  index: number;
  otherGroups: PickingGroupDraft[];
  members: Member[];
  errors: FieldErrors<PickingGroupDraft> | undefined;
  onChange: (group: PickingGroupDraft) => void;
  onRemove: () => void;
};

/** A new group asks only for its members, because its name and window are filled in. */
export function PickingGroupFields({
  group,
  index,
  otherGroups,
  members,
  errors,
  onChange,
  onRemove,
}: PickingGroupFieldsProps) {
  const [showsDetails, setShowsDetails] = useState(group.memberIds.length > 0);
  const isCompact = !showsDetails && !errors?.name && !errors?.windowStart && !errors?.windowEnd;

  return (
    <View style={styles.fields}>
      <PickingMembersField
        members={members}
        assignedIds={otherGroups.flatMap(({ memberIds }) => memberIds)}
        value={group.memberIds}
        error={errors?.memberIds?.message}
        onChange={(memberIds) => onChange({ ...group, memberIds })}
      />
      {!isCompact && (
        <View style={styles.details}>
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
        </View>
      )}
      <View style={styles.actions}>
        {isCompact && (
          <Button variant="link" label="Name and dates" onPress={() => setShowsDetails(true)} />
        )}
        <Button
          variant="link"
          label="Remove"
          accessibilityLabel="Remove group"
          icon="trash-outline"
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  details: { gap: spacing.md, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  removeButton: { marginLeft: 'auto' },
});
