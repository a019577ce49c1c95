import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type OptionRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  role?: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
};

/** A list row that acts as a radio button or a checkbox. */
export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  const icon = isSelected ? ICONS[role].selected : ICONS[role].unselected;
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        trailing={<Icon name={icon} size={24} tone={isSelected ? 'primary' : 'muted'} />}
      />
    </Touchable>
  );
}
