import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content such as an amount or a badge. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A control with its own press target, which replaces the default chevron. */
  control?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
};

/** A title and subtitle between leading and trailing content. Its container pads the sides. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  children,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !control;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
