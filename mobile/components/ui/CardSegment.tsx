import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of what looks like a `ListCard`, for a virtualized list that renders rows separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0, boxShadow: 'none' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
