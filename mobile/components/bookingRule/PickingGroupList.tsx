import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ReorderableList } from '@/components/ui/ReorderableList';
import type { Member } from '@/services/api/generated';
import {
  appendGroup,
  moveGroup,
  removeGroup,
  updateGroup,
  type PickingGroupDraft,
  type PickingSchedule,
} from '@/utils/pickingSchedule';

import { PickingGroupCard } from './PickingGroupCard';
import type { RuleFormValues } from './ruleFormValues';

type PickingGroupListProps = {
  schedule: PickingSchedule;
  members: Member[];
  today: string;
  errors: FieldErrors<RuleFormValues>['pickingGroups'];
  onChange: (schedule: PickingSchedule) => void;
};

/** Adds, reorders and edits picking groups. One at a time is expanded: the newest, or one at fault. */
export function PickingGroupList({
  schedule,
  members,
  today,
  errors,
  onChange,
}: PickingGroupListProps) {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const hasGroups = schedule.pickingGroups.length > 0;

  function addEmptyGroup() {
    const id = randomUUID();
    onChange(appendGroup(schedule, { id, memberIds: [] }, today));
    setExpandedId(id);
  }

  function addGroupPerMember() {
    const groups = members.map(({ userId }) => ({ id: randomUUID(), memberIds: [userId] }));
    onChange(groups.reduce((result, group) => appendGroup(result, group, today), schedule));
  }

  function changeGroup(group: PickingGroupDraft) {
    // An edit clears the error that may be all that keeps this group expanded.
    setExpandedId(group.id);
    onChange(updateGroup(schedule, group));
  }

  return (
    <>
      {hasGroups && (
        <ReorderableList
          items={schedule.pickingGroups}
          getKey={({ id }) => id}
          onMove={(fromIndex, toIndex) => onChange(moveGroup(schedule, fromIndex, toIndex))}
          renderItem={(group, index) => (
            <PickingGroupCard
              group={group}
              index={index}
              otherGroups={schedule.pickingGroups.filter(({ id }) => id !== group.id)}
              members={members}
              errors={errors?.[index]}
              isExpanded={group.id === expandedId || Boolean(errors?.[index])}
              onToggle={() => setExpandedId(group.id === expandedId ? null : group.id)}
              onChange={changeGroup}
              onRemove={() => onChange(removeGroup(schedule, group, today))}
            />
          )}
        />
      )}
      {errors?.message ? <Banner tone="danger" title={errors.message} /> : null}
      <Button variant="secondary" icon="add" label="Add group" onPress={addEmptyGroup} />
      {!hasGroups && members.length > 1 && (
        <Button
          variant="secondary"
          icon="people-outline"
          label="Give each person a turn"
          onPress={addGroupPerMember}
        />
      )}
    </>
  );
}
