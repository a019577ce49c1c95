import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useLedgerEntries } from '@/hooks/useLedger';
import { useProperties } from '@/hooks/useProperties';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import type { LedgerEntry } from '@/services/api/generated';
import { loadNextPage } from '@/services/query/paging';
import { spacing } from '@/theme';
import { getYear } from '@/utils/dates';
import { canManageCosts } from '@/utils/roles';

import { EditEntrySheet } from './EditEntrySheet';
import { LedgerEntryRow } from './LedgerEntryRow';

type LedgerEntryListProps = {
  /** Without it, the list holds the entries of every member. */
  userId?: string;
  /** Scrolls above the entries. */
  children: ReactNode;
};

/** Lists charges and payments in one card a year, and loads earlier ones on scrolling. */
export function LedgerEntryList({ userId, children }: LedgerEntryListProps) {
  const canManage = canManageCosts(useCurrentGroup());
  const entriesQuery = useLedgerEntries(userId);
  const { data: properties } = useProperties();
  const refetchQueries = useRefetchActiveQueries();
  const editor = useEditorSheet<LedgerEntry>();
  const { data: entries = [] } = entriesQuery;
  const years = entries.map(({ date }) => getYear(date));

  function renderEntry(entry: LedgerEntry, index: number) {
    const isFirst = years[index - 1] !== years[index];
    return (
      <>
        {isFirst && (
          <Text role="heading" variant="section" style={styles.year}>
            {years[index]}
          </Text>
        )}
        <CardSegment isFirst={isFirst} isLast={years[index + 1] !== years[index]}>
          <LedgerEntryRow
            entry={entry}
            property={properties?.find(({ id }) => id === entry.booking?.propertyId)}
            showsMember={!userId}
            onEdit={canManage ? () => editor.open(entry) : undefined}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <>
      <CardList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderEntry(item, index)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={
          <QueryView query={entriesQuery}>
            {() => (
              <EmptyState
                icon="receipt"
                title="No charges or payments yet"
                message="A stay’s cost appears here once it is booked."
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<NextPageButton query={entriesQuery} label="Show earlier" />}
        onEndReached={() => loadNextPage(entriesQuery)}
        onRefresh={refetchQueries}
      />
      {editor.item && (
        <EditEntrySheet
          key={editor.key}
          entry={editor.item}
          refetchEntries={entriesQuery.refetch}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md },
  year: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
