import { ListRow } from '@/components/ui/ListRow';
import { OrderMarker } from '@/components/ui/OrderMarker';
import { ReorderableCard } from '@/components/ui/ReorderableCard';
import { formatDateRange } from '@/utils/formatDate';

import { PickingGroupFields, type PickingGroupFieldsProps } from './PickingGroupFields';
import { getGroupName } from './ruleFormValues';

type PickingGroupCardProps = PickingGroupFieldsProps & {
  isExpanded: boolean;
  onToggle: () => void;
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
