import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import type { PickingSchedule } from '@/utils/pickingSchedule';

import type { RuleFormValues } from './ruleFormValues';

/** Reads and writes the form's schedule as one value, because most edits change several fields. */
export function usePickingSchedule(form: UseFormReturn<RuleFormValues>) {
  const { control } = form;
  const { field: groupsField } = useController({ control, name: 'pickingGroups' });
  const [daysPerWindow, openAllAt] = useWatch({ control, name: ['daysPerWindow', 'openAllAt'] });
  const schedule: PickingSchedule = { pickingGroups: groupsField.value, daysPerWindow, openAllAt };

  function setSchedule({ pickingGroups, ...otherValues }: PickingSchedule) {
    // The server names a group by its index, which may now be another group's.
    form.clearErrors(['pickingGroups', 'openAllAt']);
    form.setValues(otherValues, { shouldDirty: true });
    groupsField.onChange(pickingGroups);
  }

  return [schedule, setSchedule] as const;
}
