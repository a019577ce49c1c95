import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

/** Fills the screen with the loading, offline or error state of a query that has no data yet. */
export function PendingScreen({ query }: { query: UseQueryResult<unknown, unknown> }) {
  return (
    <Screen contentStyle={styles.content}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
