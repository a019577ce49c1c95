import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '@/theme';

import { useRefreshControl } from './useRefreshControl';

type CardListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A virtualized list with a screen's padding and pull to refresh, for a non-scrollable `Screen`. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
