import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { FormDateField } from '@/components/ui/FormDateField';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { Member, Property } from '@/services/api/generated';
import { splitDateTime } from '@/utils/localDateTime';
import { formatNames } from '@/utils/memberNames';
import { getDefaultStart, type PickingGroupDraft } from '@/utils/pickingSchedule';

import { describeTimeZone } from './describeRule';
import { PickingGroupList } from './PickingGroupList';
import type { RuleFormValues } from './ruleFormValues';
import { usePickingSchedule } from './usePickingSchedule';
import { WindowFillCard } from './WindowFillCard';

type ScheduleFieldsProps = {
  form: UseFormReturn<RuleFormValues>;
  property: Property;
  members: Member[];
};

/** The picking groups, their windows, and when booking opens to everyone. */
export function ScheduleFields({ form, property, members }: ScheduleFieldsProps) {
  const today = useToday(property);
  const [schedule, setSchedule] = usePickingSchedule(form);
  const { errors } = useFormState({ control: form.control });
  const seasonStart = useWatch({ control: form.control, name: 'seasonStart' });
  const hasGroups = schedule.pickingGroups.length > 0;
  const hasOpenAllAt = schedule.openAllAt !== '';

  return (
    <>
      <SectionHeader title="Picking order" />
      <Text variant="label" tone="muted">
        Groups take turns to book, from the top down. {describeTimeZone(property)}
      </Text>
      <PickingGroupList
        schedule={schedule}
        members={members}
        today={today}
        errors={errors.pickingGroups}
        onChange={setSchedule}
      />
      {hasGroups ? (
        <WindowFillCard schedule={schedule} onChange={setSchedule} />
      ) : (
        <ListCard>
          <SwitchRow
            title="Set an opening date"
            subtitle="Nobody can book the season before it."
            value={hasOpenAllAt}
            onChange={(isOn) =>
              setSchedule({ ...schedule, openAllAt: isOn ? getDefaultStart(today) : '' })
            }
          />
        </ListCard>
      )}
      {hasOpenAllAt && (
        <FormDateField
          withTime
          control={form.control}
          name="openAllAt"
          label="Open to everyone from"
          hint={hasGroups ? describeUnassigned(schedule.pickingGroups, members) : undefined}
        />
      )}
      {splitDateTime(schedule.openAllAt).date > seasonStart && (
        <Banner
          tone="warning"
          title="The season begins before it opens to everyone"
          message="Some people won’t be able to book its first nights."
        />
      )}
    </>
  );
}

function describeUnassigned(groups: PickingGroupDraft[], members: Member[]): string | undefined {
  const unassignedIds = members
    .map(({ userId }) => userId)
    .filter((userId) => !groups.some(({ memberIds }) => memberIds.includes(userId)));
  if (unassignedIds.length === 0) return undefined;
  return `Without a group, ${formatNames(unassignedIds, members)} will have to wait until then.`;
}
