import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ReorderHandle } from './ReorderHandle';
import { Touchable } from './Touchable';

type ReorderableCardProps = {
  /** Names the row in its move actions. */
  name: string;
  summary: ReactNode;
  /** The accessible name of `summary`. */
  summaryLabel: string;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
};

/** A row of a `ReorderableList`: a summary with a drag handle, which expands to `children`. */
export function ReorderableCard({
  name,
  summary,
  summaryLabel,
  isExpanded,
  onToggle,
  children,
}: ReorderableCardProps) {
  return (
    <ListCard>
      <View style={styles.header}>
        <Touchable
          aria-label={summaryLabel}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <View style={styles.summary}>{summary}</View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Touchable>
        <ReorderHandle label={name} />
      </View>
      {isExpanded && children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.sm },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
